import { StyleSheet } from 'react-native';
import { sizes, space } from '../../config/theme';
import { Icon, Rows, Text, Touchable, useLanguage } from '../ui';

// What was assumed or left aside in reading the file. In a preview, each opens the place where that can be changed.
const Notices = ({ notices, onOpen }) => {
  const { t } = useLanguage();
  if (notices.length === 0) return null;

  return (
    <Rows title={t('imports.goodToKnow')}>
      {notices.map((notice) => (
        <Touchable key={notice.code} style={styles.line} onPress={onOpen && (() => onOpen(notice))}>
          <Text variant="note" style={styles.words}>
            {notice.message}
          </Text>
          {onOpen && <Icon name="chevron-forward" size={18} />}
        </Touchable>
      ))}
    </Rows>
  );
};

const styles = StyleSheet.create({
  line: {
    minHeight: sizes.touch,
    flexDirection: 'row',
    alignItems: 'center',
    gap: space.md,
    paddingHorizontal: space.lg,
    paddingVertical: space.sm,
    outlineOffset: -2,
  },
  words: { flex: 1 },
});

export default Notices;
