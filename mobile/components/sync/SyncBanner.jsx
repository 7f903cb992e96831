import { useRoute } from '@react-navigation/native';
import { router } from 'expo-router';
import { memo } from 'react';
import { StyleSheet, View } from 'react-native';
import { radius, sizes, space, tones } from '../../config/theme';
import { useIsWide } from '../../hooks/useIsWide';
import { useLanguage } from '../../stores/languageStore';
import { useSync } from '../../stores/syncStore';
import { Icon, Text, Touchable } from '../ui';
import { useReviewCases } from './useReviewCases';

const ITS_OWN_SCREENS = /^(sync|review)/;

const Strip = ({ style }) => {
  const { t, format } = useLanguage();
  const isWide = useIsWide();
  const route = useRoute();
  const isOnline = useSync((state) => state.isOnline);
  const isPartial = useSync((state) => state.copy?.isComplete === false);
  const isElsewhere = useSync((state) => state.storage === 'otherTab');
  const waiting = useSync((state) => state.unsent.length);
  const toReview = useReviewCases().length;
  if (ITS_OWN_SCREENS.test(route.name)) return null;

  const onlineLook = toReview > 0 ? ['danger', 'alert-circle-outline'] : ['info', 'cloud-upload-outline'];
  const [tone, icon] = isOnline ? onlineLook : ['warning', 'cloud-offline-outline'];
  const { color, tint } = tones[tone];
  const text = format.parts(
    !isOnline && t('sync.offline'),
    (!isOnline || waiting > 0) && isPartial && t('sync.partial'),
    !isOnline && isElsewhere && t('sync.useOtherTab'),
    waiting > 0 && t('sync.waiting', { count: waiting }),
    toReview > 0 && t('sync.toReview', { count: toReview }),
  );

  return (
    <View role="status" style={style}>
      <Touchable
        testID="sync-banner"
        onPress={() => router.push(toReview > 0 ? '/review' : '/sync')}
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

// The strip under every header that says when the device is offline, has unsent work, or needs a decision.
const SyncBanner = ({ style }) =>
  useSync(({ isOnline, unsent, held }) => !isOnline || unsent.length + held.length > 0) && <Strip style={style} />;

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
