import { useEffect } from 'react';
import { AccessibilityInfo, StyleSheet, View } from 'react-native';
import { useSafeAreaInsets } from 'react-native-safe-area-context';
import Toast from 'react-native-toast-message';
import { shadows } from '../../config/theme';
import { useIsWide } from '../../hooks/useIsWide';
import { clearToast, useDialogs } from '../../stores/dialogStore';
import Notice from './Notice';

const BELOW_HEADER = 68;

// Shows the toast clear of the header's actions and of Save, and lets presses through it.
const ToastHost = () => {
  const toast = useDialogs((state) => state.toast);
  const insets = useSafeAreaInsets();
  const isWide = useIsWide();

  useEffect(() => {
    if (!toast) return;
    Toast.show({ type: 'notice', visibilityTime: toast.tone === 'success' ? 3000 : 6000, onHide: clearToast });
    AccessibilityInfo.announceForAccessibility(toast.text);
  }, [toast]);

  const notice = () => toast && <Notice tone={toast.tone} message={toast.text} style={styles.toast} />;

  return (
    <View aria-live="polite" style={styles.layer}>
      <Toast
        config={{ notice }}
        swipeable={false}
        position={isWide ? 'bottom' : 'top'}
        topOffset={insets.top + BELOW_HEADER}
        bottomOffset={96}
      />
    </View>
  );
};

const styles = StyleSheet.create({
  layer: { ...StyleSheet.absoluteFillObject, overflow: 'hidden', pointerEvents: 'none' },
  toast: { width: '92%', maxWidth: 440, boxShadow: shadows.raised, pointerEvents: 'none' },
});

export default ToastHost;
