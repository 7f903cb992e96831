import { useEffect } from 'react';
import { AccessibilityInfo, StyleSheet, View } from 'react-native';
import { useSafeAreaInsets } from 'react-native-safe-area-context';
import Toast from 'react-native-toast-message';
import { shadows, space } from '../../../config/theme';
import { useIsWide } from '../../../hooks/useIsWide';
import { clearToast, useDialogs } from '../../../stores/dialogStore';
import Notice from '../feedback/Notice';

// The library's spring goes on rendering for a second after it looks still.
const SLIDE = { type: 'timing', duration: 180 };

// Shows the toast clear of Save and, on a phone, of the field being typed in, and lets presses through it.
const ToastHost = ({ isInSheet }) => {
  const toast = useDialogs((state) => state.toast);
  const insets = useSafeAreaInsets();
  const isWide = useIsWide();

  useEffect(() => {
    if (!toast) return;
    Toast.show({ type: 'notice', visibilityTime: toast.tone === 'success' ? 3000 : 6000, onHide: clearToast });
    AccessibilityInfo.announceForAccessibility(toast.text);
  }, [toast]);

  const notice = () => <Notice tone={toast.tone} message={toast.text} style={styles.toast} />;

  return (
    <View aria-live="polite" style={styles.layer}>
      {toast && (
        <Toast
          animationConfig={SLIDE}
          config={{ notice }}
          swipeable={false}
          position={isWide && !isInSheet ? 'bottom' : 'top'}
          topOffset={insets.top + space.xs}
          bottomOffset={96}
        />
      )}
    </View>
  );
};

const styles = StyleSheet.create({
  layer: { ...StyleSheet.absoluteFillObject, overflow: 'hidden', pointerEvents: 'none' },
  toast: { width: '96%', maxWidth: 440, minHeight: 50, boxShadow: shadows.raised, pointerEvents: 'none' },
});

export default ToastHost;
