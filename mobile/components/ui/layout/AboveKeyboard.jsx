import { useSyncExternalStore } from 'react';
import { Keyboard, KeyboardAvoidingView, Platform } from 'react-native';

const watchKeyboard = (onChange) => {
  const listeners = ['keyboardDidShow', 'keyboardDidHide'].map((event) => Keyboard.addListener(event, onChange));
  return () => listeners.forEach((listener) => listener.remove());
};

// Android reports a hidden keyboard as starting above the system bars, which would leave a blank strip of their height.
const needsRoom = () => Platform.OS !== 'android' || Keyboard.isVisible();

// A view whose content stays clear of the keyboard.
const AboveKeyboard = (props) => (
  <KeyboardAvoidingView behavior="padding" enabled={useSyncExternalStore(watchKeyboard, needsRoom)} {...props} />
);

export default AboveKeyboard;
