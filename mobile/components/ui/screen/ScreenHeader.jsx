import { StyleSheet, useWindowDimensions, View } from 'react-native';
import { space, textScale } from '../../../config/theme';
import { useIsWide } from '../../../hooks/useIsWide';
import { useLanguage } from '../../../stores/languageStore';
import Button from '../buttons/Button';
import { goBack } from './goBack';
import IconButton from '../buttons/IconButton';
import Text from '../text/Text';
import { wordWidth } from '../text/wordWidth';

const MOST_ENLARGED = 1.5;

// The top of a Screen: a white bar with icons on a phone, a page heading with labelled buttons at desk width.
const ScreenHeader = ({ title, subtitle, back, actions, primaryAction, end, style }) => {
  const { t } = useLanguage();
  const isWide = useIsWide();
  // The buttons go to a second line before a word of the title breaks.
  const longestWord = wordWidth(title, 'title') * Math.min(1, MOST_ENLARGED / textScale) + space.sm;
  const narrowTitles = { minWidth: Math.min(longestWord, 0.7 * useWindowDimensions().width) };

  return (
    <View style={[styles.header, isWide ? styles.wideHeader : styles.narrowHeader, style]}>
      {back && (
        <IconButton
          icon="arrow-back"
          label={t('actions.back')}
          onPress={typeof back === 'function' ? back : () => goBack(back)}
          style={styles.back}
        />
      )}
      <View style={[styles.titles, isWide ? styles.wideTitles : narrowTitles]}>
        <Text
          role="heading"
          aria-level={1}
          variant={isWide ? 'display' : 'title'}
          numberOfLines={2}
          maxFontSizeMultiplier={MOST_ENLARGED}
        >
          {title}
        </Text>
        {Boolean(subtitle) && (
          <Text variant={isWide ? 'note' : 'caption'} tone="quiet" numberOfLines={2} style={styles.subtitle}>
            {subtitle}
          </Text>
        )}
      </View>
      {end && <View style={!isWide && styles.end}>{end}</View>}
      {isWide ? (
        actions.map(({ danger, ...action }) => (
          <Button key={action.label} variant={danger ? 'danger' : 'outline'} {...action} />
        ))
      ) : (
        <View style={styles.icons}>
          {actions.map(({ danger, ...action }) => (
            <IconButton key={action.label} tone={danger ? 'danger' : 'primary'} {...action} />
          ))}
        </View>
      )}
      {isWide && primaryAction && <Button icon="add" {...primaryAction} />}
    </View>
  );
};

const styles = StyleSheet.create({
  header: { flexDirection: 'row', flexWrap: 'wrap', alignContent: 'center', alignItems: 'center' },
  narrowHeader: { minHeight: 58, paddingStart: space.lg, paddingEnd: space.xs, paddingVertical: space.xs },
  wideHeader: { minHeight: 88, gap: space.sm, paddingTop: space.xl, paddingBottom: space.md },
  back: { marginStart: -space.md },
  titles: { flex: 1, paddingEnd: space.sm },
  wideTitles: { minWidth: 180 },
  subtitle: { marginTop: -2 },
  icons: { flexDirection: 'row', marginStart: 'auto' },
  end: { maxWidth: '55%', marginEnd: space.md },
});

export default ScreenHeader;
