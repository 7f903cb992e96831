import DateTimePicker from '@react-native-community/datetimepicker';
import { Picker } from '@react-native-picker/picker';
import { act, fireEvent, render, screen } from '@testing-library/react-native';
import { Platform } from 'react-native';
import { DateField, SelectField } from '../components/ui';

const calendar = () => screen.UNSAFE_getByType(DateTimePicker).props;
const press = (name) => fireEvent.press(screen.getByRole('button', { name }));

test('a picked date is the local day, however late in it', () => {
  const onChange = jest.fn();
  render(<DateField label="Born" value="1994-03-25" onChange={onChange} />);
  press('Born: 25 Mar 1994');
  expect(calendar().value).toEqual(new Date(1994, 2, 25));

  act(() => calendar().onChange({ type: 'set' }, new Date(1990, 11, 31, 23, 59)));
  if (Platform.OS === 'ios') press('Done');

  expect(onChange.mock.calls).toEqual([['1990-12-31']]);
  expect(screen.UNSAFE_queryByType(DateTimePicker)).toBeNull();
});

test('an empty calendar opens within its limits, and closing it changes nothing', () => {
  const onChange = jest.fn();
  render(<DateField label="Session" min="2020-01-04" max="2020-01-09" onChange={onChange} />);
  press('Session');
  expect(calendar().value).toEqual(new Date(2020, 0, 9));

  if (Platform.OS === 'ios') press('Close');
  else act(() => calendar().onChange({ type: 'dismissed' }, new Date()));

  expect(onChange).not.toHaveBeenCalled();
  expect(screen.UNSAFE_queryByType(DateTimePicker)).toBeNull();
});

test('a select gives an option’s own value, and null for none', () => {
  const onChange = jest.fn();
  render(<SelectField label="Score" options={[{ value: 5, label: 'Five' }]} onChange={onChange} />);
  if (Platform.OS === 'ios') press('Score');

  fireEvent(screen.UNSAFE_getByType(Picker), 'valueChange', '5', 1);
  fireEvent(screen.UNSAFE_getByType(Picker), 'valueChange', '', 0);

  expect(onChange.mock.calls).toEqual([[5], [null]]);
});
