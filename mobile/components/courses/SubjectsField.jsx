import { useReference } from '../../hooks/useReference';
import { referenceOptions } from '../places/referenceOptions';
import { MultiSelectField, useLanguage } from '../ui';

// Offers the subjects of a specialty. Those chosen under another one stay, and say so, until the user removes them.
const SubjectsField = ({ specialtyId, value, hint, ...field }) => {
  const { t, format } = useLanguage();
  const reference = useReference();
  const own = reference.subjects.filter((subject) => subject.specialtyId === specialtyId);
  const kept = reference.subjects.filter((subject) => value.includes(subject.id) && !own.includes(subject));
  const keptOptions = kept.map((subject) => ({
    value: subject.id,
    label: reference.nameOf(subject.id),
    note: reference.nameOf(subject.specialtyId),
  }));
  // A subject deleted since it was ticked needs a pill, or it could never be unticked.
  const goneOptions = value
    .filter((id) => !reference.find(id))
    .map((id) => ({ value: id, label: t('errors.missing_subjects') }));
  const names = format.parts(...keptOptions.map(({ label }) => label));

  return (
    <MultiSelectField
      {...field}
      optional
      value={value}
      options={[...referenceOptions(reference, own), ...keptOptions, ...goneOptions]}
      hint={hint ?? (names && t('courses.form.foreignSubjects', { names }))}
      emptyMessage={t(specialtyId ? 'courses.form.noSubjects' : 'courses.form.specialtyFirst')}
    />
  );
};

export default SubjectsField;
