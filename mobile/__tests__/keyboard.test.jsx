import { act, fireEvent, render, screen } from '@testing-library/react-native';
import { DeviceEventEmitter, Platform, StyleSheet } from 'react-native';
import AboveKeyboard from '../components/ui/layout/AboveKeyboard';

const HEIGHT = 800;
const SYSTEM_BARS = 72;

const paddingAfter = async (change, covered) => {
  const event = { endCoordinates: { screenY: HEIGHT - covered } };
  const tenses = Platform.select({ ios: ['Will', 'Did'], android: ['Did'] });
  await act(async () => tenses.forEach((tense) => DeviceEventEmitter.emit(`keyboard${tense}${change}`, event)));
  return StyleSheet.flatten(screen.root.props.style).paddingBottom;
};

test('room is made for the keyboard each time, and none stays once it has closed', async () => {
  render(<AboveKeyboard />);
  fireEvent(screen.root, 'layout', { persist() {}, nativeEvent: { layout: { y: 0, height: HEIGHT } } });

  expect(await paddingAfter('Show', 300)).toBe(300);
  expect(await paddingAfter('Hide', SYSTEM_BARS)).toBe(0);
  expect(await paddingAfter('Show', 280)).toBe(280);
  expect(await paddingAfter('Hide', SYSTEM_BARS)).toBe(0);
});
