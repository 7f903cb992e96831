// A browser shrinks the page for its keyboard, so nothing needs measuring.
export { View as default } from 'react-native';
