import { TextField, useLanguage } from '../ui';
import { tidyBirth, typedToBirth } from './typedBirth';

// A year or a whole date, from the number pad: a calendar is a slow way to go back forty years.
const BirthField = ({ value, error, onChange, ...field }) => {
  const { t } = useLanguage();
  return (
    <TextField
      {...field}
      keypad="numeric"
      autoComplete="off"
      maxLength={10}
      hint={t('students.birthHint')}
      value={value}
      error={error && value && !typedToBirth(value) ? t('students.birthUnreadable') : error}
      onChange={(keys) => onChange(tidyBirth(keys, value))}
    />
  );
};

export default BirthField;
