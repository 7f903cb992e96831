import { useIsFocused } from '@react-navigation/native';
import { useEffect, useRef } from 'react';
import { StyleSheet, View } from 'react-native';
import { afterPaint } from '../../../services/afterPaint';
import { useLanguage } from '../../../stores/languageStore';

// The outermost view of a route. It names the browser's tab, and keeps the keyboard out of the routes behind the current one.
const Page = ({ title, style, children }) => {
  const { t } = useLanguage();
  const isFocused = useIsFocused();
  const page = useRef(null);

  useEffect(() => {
    if (isFocused) document.title = [title, t('shell.appName')].filter(Boolean).join(' · ');
  }, [isFocused, t, title]);

  // The keyboard carries on from the top of the new page once it is drawn, unless a field there has taken the focus.
  useEffect(() => {
    if (!isFocused) return;
    return afterPaint(() => {
      if (!page.current?.contains(document.activeElement)) page.current?.focus({ preventScroll: true });
    });
  }, [isFocused]);

  return (
    <View ref={page} tabIndex={-1} style={[styles.page, !isFocused && styles.covered, style]}>
      {children}
    </View>
  );
};

const styles = StyleSheet.create({
  // Contained, so that a change inside lays out nothing around it.
  page: { contain: 'strict', outlineWidth: 0 },
  covered: { visibility: 'hidden', contentVisibility: 'hidden' },
});

export default Page;
