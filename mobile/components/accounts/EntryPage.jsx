import { StyleSheet, View } from 'react-native';
import { useSafeAreaInsets } from 'react-native-safe-area-context';
import { colors, space } from '../../config/theme';
import { AboveKeyboard, Page, ScrollArea, Text, useIsWide } from '../ui';
import BrandPanel from './BrandPanel';
import LanguageSwitch from './LanguageSwitch';

// The frame of the screens before the register: the navy panel above the form on a phone, beside it at a desk.
const EntryPage = ({ as: Frame = Page, title, intro, children }) => {
  const isWide = useIsWide();
  const insets = useSafeAreaInsets();

  return (
    <Frame title={title} style={[styles.page, { paddingTop: insets.top }]}>
      {isWide && <BrandPanel tall />}
      <AboveKeyboard style={styles.side}>
        <ScrollArea contentContainerStyle={styles.scrolled}>
          {!isWide && <BrandPanel />}
          <View style={[styles.column, { paddingBottom: space.lg + insets.bottom }]}>
            <LanguageSwitch />
            <View style={[styles.content, isWide && styles.centred]}>
              <View style={styles.heading}>
                <Text role="heading" aria-level={1} variant="display">
                  {title}
                </Text>
                {Boolean(intro) && <Text tone="quiet">{intro}</Text>}
              </View>
              {children}
            </View>
          </View>
        </ScrollArea>
      </AboveKeyboard>
    </Frame>
  );
};

const styles = StyleSheet.create({
  page: { flex: 1, flexDirection: 'row', backgroundColor: colors.navy },
  side: { flex: 1, backgroundColor: colors.card },
  scrolled: { flexGrow: 1 },
  column: {
    width: '100%',
    maxWidth: 448,
    flexGrow: 1,
    alignSelf: 'center',
    gap: space.md,
    paddingTop: space.md,
    paddingHorizontal: space.xl,
  },
  content: { flexGrow: 1, gap: space.lg },
  centred: { justifyContent: 'center', paddingBottom: space.xxl },
  heading: { gap: space.xs },
});

export default EntryPage;
