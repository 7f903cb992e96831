import { yupResolver } from '@hookform/resolvers/yup';
import { useState } from 'react';
import { useForm } from 'react-hook-form';
import { headCountSchema } from '../../../common/rules/results.js';
import { useSubmit } from '../../hooks/useSubmit';
import { send } from '../../stores/register';
import { Button, Form, FormField, Grid, Notice, notify, Sheet, Text, useLanguage } from '../ui';
import { describeHeadCount, HEAD_COUNT_FIELDS } from './headCount';

// Takes the number of women and of men in a crowd.
const HeadCountSheet = ({ course, onClose }) => {
  const { t, format } = useLanguage();
  const [opened] = useState(course);
  const [newer, setNewer] = useState(null);
  const form = useForm({
    resolver: yupResolver(headCountSchema),
    defaultValues: Object.fromEntries(HEAD_COUNT_FIELDS.map((field) => [field, String(course[field] ?? '')])),
  });

  const [submit, isSaving] = useSubmit(form, async (counts) => {
    try {
      await send('put', `/courses/${course.id}/head-count`, { ...counts, updatedAt: (newer ?? opened).updatedAt });
    } catch (refusal) {
      if (!refusal.current) throw refusal;
      return setNewer(refusal.current);
    }
    onClose();
    notify.success(t('shell.saved'));
  });

  return (
    <Sheet
      title={t('headCount.title')}
      onClose={onClose}
      footer={<Button label={t('actions.save')} loading={isSaving} onPress={submit} />}
    >
      <Text tone="quiet">{t('headCount.hint')}</Text>
      {newer && (
        <Notice tone="warning" title={t('errors.updated_elsewhere')} message={describeHeadCount(t, format, newer)} />
      )}
      <Form onSubmit={submit}>
        <Grid wideColumns={2}>
          {HEAD_COUNT_FIELDS.map((name) => (
            <FormField key={name} control={form.control} name={name} label={t(`headCount.${name}`)} keypad="numeric" />
          ))}
        </Grid>
      </Form>
    </Sheet>
  );
};

export default HeadCountSheet;
