import { useToday } from '../../hooks/useToday';
import { TextField, useLanguage } from '../ui';
import { isAge, tidyBirth, typedToBirth } from './typedBirth';

// An age, a year or a whole date, from the number pad: a calendar is a slow way to go back forty years.
const BirthField = ({ value, error, onChange, ...field }) => {
  const { t } = useLanguage();
  const birth = typedToBirth(value, useToday());
  const hint = isAge(value)
    ? t('students.birthFromAge', { age: t('students.age', { count: Number(value) }), year: birth })
    : t('students.birthHint');

  return (
    <TextField
      {...field}
      keypad="numeric"
      autoComplete="off"
      maxLength={10}
      hint={hint}
      value={value}
      error={error && value && !birth ? t('students.birthUnreadable') : error}
      onChange={(keys) => onChange(tidyBirth(keys, value))}
    />
  );
};

export default BirthField;
