// Only a browser has anything lighter than these.
export { View as Box, Text as PlainText, ScrollView as Scroller } from 'react-native';
