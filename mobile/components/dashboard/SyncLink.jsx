import { router } from 'expo-router';
import { memo } from 'react';
import { StyleSheet } from 'react-native';
import { radius, sizes } from '../../config/theme';
import SyncBadge from '../sync/SyncBadge';
import { Touchable } from '../ui';

// Says how fresh the figures are, and opens the Sync screen.
const SyncLink = () => (
  <Touchable onPress={() => router.push('/sync')} style={styles.link}>
    <SyncBadge />
  </Touchable>
);

const styles = StyleSheet.create({
  link: { minHeight: sizes.touch, justifyContent: 'center', borderRadius: radius.badge },
});

export default memo(SyncLink);
