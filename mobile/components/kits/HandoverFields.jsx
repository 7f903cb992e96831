import { handoverSchema } from '../../../common/rules/outcomes.js';
import { useReference } from '../../hooks/useReference';
import { useToday } from '../../hooks/useToday';
import { useEditor } from '../forms/useEditor';
import { referenceOptions } from '../places/referenceOptions';
import { DateField, FormField, SelectField, useLanguage } from '../ui';

const schema = handoverSchema.pick(['itemId', 'quantity', 'handedOn']);

export const useHandoverEditor = (options) => useEditor({ table: 'handovers', schema, ...options });

// What is handed over, how many to a person, and when.
const HandoverFields = ({ form: { control } }) => {
  const { t } = useLanguage();
  const reference = useReference();
  const options = referenceOptions(reference, reference.items);
  return (
    <>
      <FormField control={control} as={SelectField} name="itemId" label={t('field.item')} options={options} />
      <FormField control={control} name="quantity" label={t('kits.each')} keypad="numeric" />
      <FormField control={control} as={DateField} name="handedOn" label={t('field.handedOn')} max={useToday()} />
    </>
  );
};

export default HandoverFields;
