import { use, useEffect, useState } from 'react';
import { Modal, Platform, StyleSheet, View } from 'react-native';
import { useSafeAreaInsets } from 'react-native-safe-area-context';
import { colors, radius, shadows, space } from '../../../config/theme';
import { useIsWide } from '../../../hooks/useIsWide';
import { useLanguage } from '../../../stores/languageStore';
import AboveKeyboard from '../layout/AboveKeyboard';
import ButtonBar from '../buttons/ButtonBar';
import { CoverContext, HIDDEN } from './cover';
import Directed from '../layout/Directed';
import IconButton from '../buttons/IconButton';
import ScrollArea from '../layout/ScrollArea';
import Text from '../text/Text';

/** Gives a browser's focus back to whatever opened the modal. Modal looks too late when a field inside has `autoFocus`. */
const useReturnFocus = () => {
  const [opener] = useState(() => (Platform.OS === 'web' ? document.activeElement : null));
  useEffect(() => () => queueMicrotask(() => opener?.focus()), [opener]);
};

// The frame under Sheet and the confirm dialog. React Native's Modal, unlike Paper's, traps focus and closes on Escape.
const Panel = ({ title, onClose, footer, ruled, scroll = true, tall, width = 480, isCovered, above, children }) => {
  const { t } = useLanguage();
  const isWide = useIsWide();
  const insets = useSafeAreaInsets();
  const isLocked = Boolean(use(CoverContext));
  useReturnFocus();

  const closeFromOutside = (event) => {
    // A browser would go on to click whatever lies under the finger.
    event.preventDefault();
    onClose();
  };

  return (
    <Modal
      transparent
      statusBarTranslucent
      navigationBarTranslucent
      aria-label={title}
      // On a phone the upper sheet is inside this one, and would be hidden with it.
      aria-hidden={Platform.OS === 'web' && isCovered}
      onRequestClose={onClose}
    >
      <Directed>
        <AboveKeyboard style={[styles.scrim, isLocked && HIDDEN]}>
          <View style={[styles.stage, isWide && styles.wideStage, { paddingTop: insets.top + space.xxl }]}>
            <View
              aria-hidden
              onStartShouldSetResponder={() => true}
              onResponderRelease={closeFromOutside}
              style={StyleSheet.absoluteFill}
            />
            <View
              onAccessibilityEscape={onClose}
              style={[
                styles.panel,
                isWide ? [styles.dialog, { maxWidth: width }] : { paddingBottom: insets.bottom },
                tall && styles.tall,
              ]}
            >
              <View style={styles.header}>
                <Text role="heading" aria-level={2} variant="heading" style={styles.title}>
                  {title}
                </Text>
                <IconButton icon="close" tone="quiet" label={t('actions.close')} onPress={onClose} />
              </View>
              {scroll ? (
                <ScrollArea contentContainerStyle={styles.body}>{children}</ScrollArea>
              ) : (
                <View style={[styles.body, styles.fitted]}>{children}</View>
              )}
              {footer && <ButtonBar style={[styles.footer, ruled && styles.ruled]}>{footer}</ButtonBar>}
            </View>
          </View>
          {above}
        </AboveKeyboard>
      </Directed>
    </Modal>
  );
};

const styles = StyleSheet.create({
  scrim: { flex: 1, backgroundColor: colors.scrim },
  stage: { flex: 1, alignItems: 'center', justifyContent: 'flex-end' },
  wideStage: { justifyContent: 'center', paddingBottom: space.xxl },
  panel: {
    width: '100%',
    flexShrink: 1,
    borderTopLeftRadius: radius.sheet,
    borderTopRightRadius: radius.sheet,
    backgroundColor: colors.card,
    boxShadow: shadows.raised,
  },
  dialog: { maxHeight: 720, padding: space.sm, borderRadius: radius.sheet },
  tall: { flexGrow: 1 },
  header: {
    flexDirection: 'row',
    alignItems: 'center',
    paddingTop: space.sm,
    paddingStart: space.lg,
    paddingEnd: space.xs,
  },
  title: { flex: 1 },
  body: { gap: space.md, padding: space.lg, paddingTop: space.xs },
  fitted: { flexGrow: 1, flexShrink: 1 },
  footer: { padding: space.lg, paddingTop: space.xs },
  ruled: { paddingTop: space.md, paddingBottom: space.md, borderTopWidth: 1, borderTopColor: colors.line },
});

export default Panel;
