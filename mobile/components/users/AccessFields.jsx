import { useWatch } from 'react-hook-form';
import { mixed } from 'yup';
import { asText } from '../forms/inputs';
import { CheckField, FormField, useLanguage } from '../ui';
import RoleField from './RoleField';
import WorkplacesField from './WorkplacesField';

/** An editor's options for a user's `schema`. The API takes silence to mean everywhere, but the form wants an answer. */
export const askingWhere = (schema) => ({
  schema: schema.shape({
    regionIds: mixed()
      .nullable()
      .test('said', 'workplace_required', (ids, { parent }) => Boolean(ids) || parent.role === 'admin'),
  }),
  toInputs: (user) => ({
    ...asText(schema)(user),
    regionIds: user.regionIds ?? null,
    figuresOnly: Boolean(user.figuresOnly),
  }),
});

// What a user may do and see.
const AccessFields = ({ form: { control, setValue } }) => {
  const { t } = useLanguage();
  const role = useWatch({ control, name: 'role' });
  const onRole = (chosen) => chosen !== 'viewer' && setValue('figuresOnly', false, { shouldDirty: true });

  return (
    <>
      <FormField as={RoleField} control={control} name="role" onChange={onRole} />
      {role === 'viewer' && (
        <FormField
          as={CheckField}
          control={control}
          name="figuresOnly"
          label={t('field.figuresOnly')}
          hint={t('access.figuresOnlyHint')}
        />
      )}
      {role !== 'admin' && <FormField as={WorkplacesField} control={control} name="regionIds" />}
    </>
  );
};

export default AccessFields;
