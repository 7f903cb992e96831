import { StyleSheet, useLocaleContext } from 'react-native-web';

/** A React Native style as the props of a browser's element, on top of `baseClass`. */
export const useDomStyle = (baseClass, style) => {
  const [classes, inline] = StyleSheet([style], { writingDirection: useLocaleContext().direction });
  return { className: `${baseClass} ${classes}`, style: inline };
};
