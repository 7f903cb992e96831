import { BottomTabBarHeightContext } from '@react-navigation/bottom-tabs';
import { createContext, useContext } from 'react';
import { StyleSheet, View } from 'react-native';
import { FAB } from 'react-native-paper';
import { useSafeAreaInsets } from 'react-native-safe-area-context';
import { colors, sizes, space } from '../../../config/theme';
import { useIsWide } from '../../../hooks/useIsWide';
import AboveKeyboard from '../layout/AboveKeyboard';
import ButtonBar from '../buttons/ButtonBar';
import ScrollArea from '../layout/ScrollArea';
import { memoBesides } from '../memoBesides';
import Page from './Page';
import ScreenHeader from './ScreenHeader';
import { usePullToRefresh } from './usePullToRefresh';

/** The component that the app shows under every screen's header. */
export const BannerContext = createContext(null);

const FloatingButton = ({ icon = 'add', label, onPress, ...state }) => (
  <FAB {...state} icon={icon} accessibilityLabel={label} onPress={() => onPress()} style={styles.floatingButton} />
);
const MemoFloatingButton = memoBesides('onPress', FloatingButton);

// The frame of every screen: header, content, floating button, and a footer that stays above the keyboard.
const Screen = ({
  title,
  subtitle,
  back,
  actions = [],
  primaryAction,
  headerEnd,
  scroll = true,
  onRefresh,
  footer,
  width = 'full',
  children,
}) => {
  const isWide = useIsWide();
  const Banner = useContext(BannerContext);
  const insets = useSafeAreaInsets();
  const refreshControl = usePullToRefresh(onRefresh);
  const isAboveTabBar = useContext(BottomTabBarHeightContext) !== undefined && !isWide;
  const bottomInset = isAboveTabBar ? 0 : insets.bottom;
  const hasFloatingButton = Boolean(primaryAction) && !isWide;
  const column = [styles.column, { maxWidth: sizes[width], paddingHorizontal: isWide ? space.xxl : space.lg }];

  return (
    <Page title={title} style={[styles.page, { paddingHorizontal: Math.max(insets.left, insets.right) }]}>
      <AboveKeyboard style={styles.fill}>
        <View style={[!isWide && styles.bar, { paddingTop: insets.top }]}>
          <ScreenHeader
            title={title}
            subtitle={subtitle}
            back={back}
            actions={actions.filter(Boolean)}
            primaryAction={primaryAction}
            end={headerEnd}
            style={isWide && column}
          />
        </View>
        {Banner && <Banner style={isWide && column} />}
        <View style={[styles.fill, !footer && { marginBottom: bottomInset }]}>
          {scroll ? (
            // Focusable, so that a page with no controls still scrolls from the keyboard.
            <ScrollArea
              tabIndex={0}
              refreshControl={refreshControl}
              style={styles.scroller}
              contentContainerStyle={[
                column,
                styles.content,
                isWide && styles.wideContent,
                hasFloatingButton && styles.clearOfButton,
              ]}
            >
              {children}
            </ScrollArea>
          ) : (
            <View style={[styles.fill, column]}>{children}</View>
          )}
          {hasFloatingButton && <MemoFloatingButton {...primaryAction} />}
        </View>
        {footer && (
          <View style={[styles.footer, { paddingBottom: space.md + bottomInset }]}>
            <ButtonBar style={column}>{footer}</ButtonBar>
          </View>
        )}
      </AboveKeyboard>
    </Page>
  );
};

const styles = StyleSheet.create({
  page: { flex: 1, backgroundColor: colors.page },
  fill: { flex: 1 },
  bar: { backgroundColor: colors.card, borderBottomWidth: 1, borderBottomColor: colors.line },
  column: { width: '100%', alignSelf: 'center' },
  scroller: { outlineOffset: -2 },
  content: { gap: space.md, paddingTop: space.md, paddingBottom: space.xl },
  wideContent: { paddingTop: space.xs },
  floatingButton: { position: 'absolute', end: space.lg, bottom: space.lg, borderRadius: sizes.floatingButton / 2 },
  clearOfButton: { paddingBottom: sizes.floatingButton + space.xxl },
  footer: { paddingTop: space.md, backgroundColor: colors.card, borderTopWidth: 1, borderTopColor: colors.line },
});

export default Screen;
