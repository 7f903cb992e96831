import { useIsFocused } from '@react-navigation/native';
import { useEffect } from 'react';
import { StyleSheet, View } from 'react-native';
import { useLanguage } from '../../stores/languageStore';

// The outermost view of a route. It names the browser's tab, and keeps the keyboard out of the routes behind the current one.
const Page = ({ title, style, children }) => {
  const { t } = useLanguage();
  const isFocused = useIsFocused();

  useEffect(() => {
    if (isFocused) document.title = [title, t('shell.appName')].filter(Boolean).join(' · ');
  }, [isFocused, t, title]);

  return <View style={[style, !isFocused && styles.behind]}>{children}</View>;
};

const styles = StyleSheet.create({ behind: { visibility: 'hidden' } });

export default Page;
