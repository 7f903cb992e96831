import DateTimePicker from '@react-native-community/datetimepicker';
import { useState } from 'react';
import { StyleSheet } from 'react-native';
import { isDark } from '../../../config/theme';
import { useLanguage } from '../../../stores/languageStore';
import Button from '../buttons/Button';
import Sheet from '../overlays/Sheet';

// The date wheels of iOS, in a sheet. Nothing changes until Done.
const Calendar = ({ title, value, onPick, onClose, ...limits }) => {
  const { t, language } = useLanguage();
  const [date, setDate] = useState(value);

  return (
    <Sheet
      title={title}
      scroll={false}
      onClose={onClose}
      footer={<Button label={t('actions.done')} onPress={() => onPick(date)} />}
    >
      <DateTimePicker
        mode="date"
        display="spinner"
        locale={`${language}@numbers=latn`}
        themeVariant={isDark ? 'dark' : 'light'}
        value={date}
        onChange={(_, next) => setDate(next)}
        style={styles.wheels}
        {...limits}
      />
    </Sheet>
  );
};

const styles = StyleSheet.create({ wheels: { alignSelf: 'center' } });

export default Calendar;
