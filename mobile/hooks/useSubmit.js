import { useAction } from './useAction';

/** Puts a refusal's codes on those of its fields that the form has. Gives whether there were any. */
export const showFaults = (form, fieldCodes = {}) => {
  const faults = Object.entries(fieldCodes).filter(([field]) => form.getValues(field) !== undefined);
  faults.forEach(([field, code], index) => form.setError(field, { message: code }, { shouldFocus: index === 0 }));
  return faults.length > 0;
};

/** Gives `[submit, busy]` for a react-hook-form form. A refusal goes on the fields that it names, or else in a toast. */
export const useSubmit = (form, onValid) =>
  useAction((...args) =>
    form.handleSubmit(async (values) => {
      try {
        return await onValid(values, ...args);
      } catch (error) {
        if (!showFaults(form, error?.fieldCodes)) throw error;
      }
    })(),
  );
