import { useState } from 'react';
import { toDate, toDay } from '../../../../common/locales/format.js';
import { useLanguage } from '../../../stores/languageStore';
import Calendar from '../pickers/Calendar';
import Field from './Field';
import PickerBox from '../pickers/PickerBox';

// A day as YYYY-MM-DD, from the phone's calendar. An empty one opens at `openAt`, or else today.
const DateField = ({ ref, label, optional, error, hint, value, onChange, min, max, openAt, disabled, style }) => {
  const { format } = useLanguage();
  const [range, setRange] = useState(null);
  const close = () => setRange(null);

  const open = () => {
    let day = value || openAt || toDay(new Date());
    if (min && day < min) day = min;
    if (max && day > max) day = max;
    setRange({
      value: toDate(day),
      minimumDate: min ? toDate(min) : undefined,
      maximumDate: max ? toDate(max) : undefined,
    });
  };

  const pick = (date) => {
    close();
    onChange(toDay(date));
  };

  return (
    <Field label={label} optional={optional} error={error} hint={hint} style={style}>
      <PickerBox
        ref={ref}
        label={label}
        icon="calendar-outline"
        text={value ? format.date(value) : ''}
        invalid={Boolean(error)}
        disabled={disabled}
        onPress={open}
        onClear={optional ? () => onChange(null) : undefined}
      />
      {range && <Calendar title={label} {...range} onPick={pick} onClose={close} />}
    </Field>
  );
};

export default DateField;
