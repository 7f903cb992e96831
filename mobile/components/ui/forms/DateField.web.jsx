import { useRef, useState } from 'react';
import { View } from 'react-native';
import { dayToTyped, tidyTyped, typedToDay } from '../../../services/typedDate';
import { useLanguage } from '../../../stores/languageStore';
import IconButton from '../buttons/IconButton';
import TextField from './TextField';

// A day as YYYY-MM-DD, typed day first. The browser's date input orders its parts by locale, so it only lends its calendar.
// Text that is no date is handed on as typed, so that it fails every rule and never passes for a blank.
const DateField = ({ value, onChange, onBlur, error, min, max, openAt, disabled, ...field }) => {
  const { t } = useLanguage();
  const calendar = useRef(null);
  const [typed, setTyped] = useState('');
  const [isTyping, setTyping] = useState(false);
  const valueOf = (keys) => typedToDay(keys) ?? (keys || null);
  const text = valueOf(typed) === (value || null) ? typed : dayToTyped(value);
  const day = typedToDay(text);
  const isUnreadable = text !== '' && !day;

  const type = (keys) => {
    const next = tidyTyped(keys);
    setTyped(next);
    setTyping(!typedToDay(next));
    onChange(valueOf(next));
  };

  const leave = () => {
    setTyping(false);
    onBlur?.();
  };

  const calendarButton = (
    <View>
      <input
        ref={calendar}
        type="date"
        value={day ?? ''}
        min={min ?? undefined}
        max={max ?? undefined}
        onChange={(event) => type(event.target.value)}
        style={HIDDEN}
      />
      <IconButton
        icon="calendar-outline"
        size={20}
        tone="quiet"
        label={t('shell.openCalendar')}
        tabIndex={-1}
        disabled={disabled}
        onPress={() => calendar.current.showPicker()}
      />
    </View>
  );

  return (
    <TextField
      {...field}
      keypad="numeric"
      autoComplete="off"
      maxLength={10}
      placeholder={t('shell.datePattern')}
      value={text}
      onChange={type}
      onBlur={leave}
      disabled={disabled}
      error={isUnreadable && (error || !isTyping) ? t('shell.unreadableDate') : error}
      end={calendarButton}
    />
  );
};

const HIDDEN = { position: 'absolute', inset: 0, width: '100%', boxSizing: 'border-box', visibility: 'hidden' };

export default DateField;
