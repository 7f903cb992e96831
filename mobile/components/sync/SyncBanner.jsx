import { useRoute } from '@react-navigation/native';
import { router } from 'expo-router';
import { memo } from 'react';
import { StyleSheet, View } from 'react-native';
import { radius, sizes, space, tones } from '../../config/theme';
import { useIsWide } from '../../hooks/useIsWide';
import { useLanguage } from '../../stores/languageStore';
import { isConnected, isOutOfRoom, needsUpdate, useSync } from '../../stores/syncStore';
import { useUnsentElsewhere } from '../../stores/unsentCount';
import { Icon, Text, Touchable } from '../ui';
import { describeTimeLeft, percentOf } from './progress';
import { useReviewCases } from './useReviewCases';

const ITS_OWN_SCREENS = /^(sync|review)/;

const lookOf = (sync, toReview) => {
  if (!isConnected(sync)) return ['warning', 'cloud-offline-outline'];
  if (toReview > 0 || isOutOfRoom(sync)) return ['danger', 'alert-circle-outline'];
  if (needsUpdate(sync)) return ['warning', 'warning-outline'];
  return ['info', sync.unsent.length > 0 ? 'cloud-upload-outline' : 'cloud-download-outline'];
};

const hasNews = (sync) =>
  !isConnected(sync) ||
  sync.unsent.length + sync.held.length > 0 ||
  Boolean(sync.receiving?.isLong) ||
  isOutOfRoom(sync) ||
  needsUpdate(sync);

const Strip = ({ outOfReach, style }) => {
  const { t, format } = useLanguage();
  const isWide = useIsWide();
  const route = useRoute();
  const sync = useSync();
  const toReview = useReviewCases().length;
  if (ITS_OWN_SCREENS.test(route.name)) return null;

  const { copy, storage, sending, receiving } = sync;
  const isOnline = isConnected(sync);
  const waiting = sync.unsent.length;
  const [tone, icon] = lookOf(sync, toReview);
  const { color, tint } = tones[tone];
  const long = [sending, receiving].filter((transfer) => isOnline && transfer?.isLong);
  const text = format.parts(
    !isOnline && t('sync.offline'),
    (!isOnline || waiting > 0) && copy?.isComplete === false && t('sync.partial'),
    !isOnline && storage === 'otherTab' && t('sync.useOtherTab'),
    isOutOfRoom(sync) && t('sync.field.full'),
    needsUpdate(sync) && t('sync.field.outdated'),
    waiting > 0 && t('sync.waiting', { count: waiting }),
    long.includes(receiving) && t('sync.badge.downloading', { percent: percentOf(copy) }),
    describeTimeLeft(t, Math.max(0, ...long.map(({ msLeft }) => msLeft))),
    toReview > 0 && t('sync.toReview', { count: toReview }),
    outOfReach > 0 && t('review.elsewhere.count', { count: outOfReach }),
  );

  return (
    <View role="status" style={style}>
      <Touchable
        testID="sync-banner"
        onPress={() => router.push(toReview + outOfReach > 0 ? '/review' : '/sync')}
        style={[styles.strip, isWide && styles.wideStrip, { backgroundColor: tint }]}
      >
        <Icon name={icon} color={color} />
        <Text variant="note" style={[styles.text, { color }]}>
          {text}
        </Text>
        <Icon name="chevron-forward" size={18} color={color} />
      </Touchable>
    </View>
  );
};

// The strip under every header that says when the device is offline, has work to send or fetch, or needs attention.
const SyncBanner = ({ style }) => {
  const outOfReach = useUnsentElsewhere();
  return (useSync(hasNews) || outOfReach > 0) && <Strip outOfReach={outOfReach} style={style} />;
};

const styles = StyleSheet.create({
  strip: {
    minHeight: sizes.touch,
    flexDirection: 'row',
    alignItems: 'center',
    gap: space.sm,
    paddingHorizontal: space.lg,
    paddingVertical: space.xs,
    outlineOffset: -2,
  },
  wideStrip: { marginBottom: space.sm, borderRadius: radius.control },
  text: { flex: 1 },
});

export default memo(SyncBanner);
