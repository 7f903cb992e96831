import DateTimePicker from '@react-native-community/datetimepicker';
import { useStableCallback } from '../../../hooks/useStableCallback';

// Android's own date dialog.
const Calendar = ({ value, minimumDate, maximumDate, onPick, onClose }) => {
  // A new handler would reopen the dialog at its first date.
  const finish = useStableCallback((event, date) => (event.type === 'set' ? onPick(date) : onClose()));
  return (
    <DateTimePicker mode="date" value={value} minimumDate={minimumDate} maximumDate={maximumDate} onChange={finish} />
  );
};

export default Calendar;
