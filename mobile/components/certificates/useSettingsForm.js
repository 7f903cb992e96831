import { yupResolver } from '@hookform/resolvers/yup';
import { useForm } from 'react-hook-form';
import { useSubmit } from '../../hooks/useSubmit';
import { send } from '../../stores/register';

/** A form over the settings. It sends only the fields that were edited, so it undoes nobody else's change. */
export const useSettingsForm = (schema, settings, onSaved) => {
  const form = useForm({
    resolver: yupResolver(schema),
    defaultValues: Object.fromEntries(Object.entries(settings).map(([name, value]) => [name, String(value ?? '')])),
  });
  const { dirtyFields } = form.formState;

  const [submit, isSaving] = useSubmit(form, async (values) => {
    await send('put', '/settings', Object.fromEntries(Object.entries(values).filter(([name]) => dirtyFields[name])));
    onSaved?.();
  });

  return { form, submit, isSaving };
};
