import { yupResolver } from '@hookform/resolvers/yup';
import { useForm } from 'react-hook-form';
import { object } from 'yup';
import { calendarDate, dateNotBefore } from '../../../common/rules/fields.js';
import { useSubmit } from '../../hooks/useSubmit';
import { Button, DateField, Form, FormField, Sheet, useLanguage } from '../ui';

const resolver = yupResolver(object({ from: calendarDate(), to: dateNotBefore('from') }));

// Asks between which dates to look. Either may be left blank.
const DatesSheet = ({ from = null, to = null, onApply, onClose }) => {
  const { t } = useLanguage();
  const form = useForm({ resolver, defaultValues: { from, to } });
  const [apply] = useSubmit(form, (dates) => {
    onApply(dates);
    onClose();
  });

  return (
    <Sheet title={t('field.dates')} onClose={onClose} footer={<Button label={t('actions.apply')} onPress={apply} />}>
      <Form onSubmit={apply}>
        {['from', 'to'].map((name) => (
          <FormField
            key={name}
            optional
            as={DateField}
            control={form.control}
            name={name}
            label={t(`history.${name}`)}
          />
        ))}
      </Form>
    </Sheet>
  );
};

export default DatesSheet;
