// Only a browser has anything lighter than a View and a Text.
export { View as Box, Text as PlainText } from 'react-native';
