import { useAction } from './useAction';

/** Gives `[submit, busy]` for a react-hook-form form. A refusal goes on the fields that it names, or else in a toast. */
export const useSubmit = (form, onValid) =>
  useAction((...args) =>
    form.handleSubmit(async (values) => {
      try {
        await onValid(values, ...args);
      } catch (error) {
        const faults = Object.entries(error?.fieldCodes ?? {}).filter(([field]) => form.getValues(field) !== undefined);
        if (faults.length === 0) throw error;
        faults.forEach(([field, code], index) => form.setError(field, { message: code }, { shouldFocus: index === 0 }));
      }
    })(),
  );
