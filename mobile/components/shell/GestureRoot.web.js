// Nothing in the browser uses the gesture library, so it stays out of the download.
export { View as default } from 'react-native';
