import { KeyboardAvoidingView } from 'react-native';

// A view whose content stays clear of the keyboard.
const AboveKeyboard = (props) => <KeyboardAvoidingView behavior="padding" {...props} />;

export default AboveKeyboard;
