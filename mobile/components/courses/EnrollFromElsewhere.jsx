import { useState } from 'react';
import { useForm } from 'react-hook-form';
import { useReference } from '../../hooks/useReference';
import { useSubmit } from '../../hooks/useSubmit';
import { send } from '../../stores/register';
import NeedsConnection from '../sync/NeedsConnection';
import {
  ActionRow,
  Button,
  ChoiceField,
  FormField,
  Notice,
  notify,
  Rows,
  Sheet,
  Text,
  useAction,
  useLanguage,
} from '../ui';

const KEYPADS = { nationalId: 'text', phone: 'tel' };

const FoundRow = ({ student, courseId, onEnrolled }) => {
  const { t, format } = useLanguage();
  const places = useReference().pathNames(student.villageId);
  const [enroll, isBusy] = useAction(async () => {
    // Not through the queue, since this device has no record of them yet.
    await send('post', `/courses/${courseId}/enrollments`, { studentIds: [student.id] });
    notify.success(t('courses.enroll.done', { count: 1 }));
    onEnrolled();
  });
  return (
    <ActionRow
      title={student.fullName}
      note={format.parts(places.at(-1), places[0])}
      end={<Button label={t('access.lookup.enroll')} loading={isBusy} onPress={enroll} />}
    />
  );
};

// Finds someone outside the user's places by a whole national ID or phone, and enrolls them.
const EnrollFromElsewhere = ({ courseId, onClose }) => {
  const { t } = useLanguage();
  const [field, setField] = useState('nationalId');
  const [found, setFound] = useState(null);
  const form = useForm({ defaultValues: { nationalId: '', phone: '' } });
  const [search, isSearching] = useSubmit(form, async (values) => {
    if (!values[field].trim()) return form.setError(field, { message: 'required' });
    setFound((await send('post', '/students/lookup', { [field]: values[field] })).items);
  });
  const askBy = (chosen) => {
    setField(chosen);
    setFound(null);
  };
  const variant = found?.length > 0 ? 'outline' : 'primary';

  return (
    <Sheet
      visible
      title={t('access.lookup.title')}
      onClose={onClose}
      footer={<Button variant={variant} label={t('actions.search')} loading={isSearching} onPress={search} />}
    >
      <NeedsConnection />
      <Text tone="quiet">{t('access.lookup.intro')}</Text>
      <ChoiceField
        label={t('access.lookup.by')}
        value={field}
        options={Object.keys(KEYPADS).map((value) => ({ value, label: t(`field.${value}`) }))}
        onChange={askBy}
      />
      <FormField
        key={field}
        control={form.control}
        name={field}
        label={t(`field.${field}`)}
        keypad={KEYPADS[field]}
        autoComplete="off"
        onChange={() => setFound(null)}
        onSubmitEditing={search}
      />
      {found?.length === 0 && <Notice message={t('access.lookup.nobody')} />}
      {found?.length > 0 && (
        <Rows>
          {found.map((student) => (
            <FoundRow key={student.id} student={student} courseId={courseId} onEnrolled={onClose} />
          ))}
        </Rows>
      )}
    </Sheet>
  );
};

export default EnrollFromElsewhere;
