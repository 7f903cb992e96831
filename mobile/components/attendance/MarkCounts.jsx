import { StyleSheet } from 'react-native';
import { MARKS } from '../../../common/rules/attendance.js';
import { space } from '../../config/theme';
import { Badge, Row, useLanguage } from '../ui';
import { MARK_LOOKS } from './markLooks';

// How many were present, and how many absent or excused if any were.
const MarkCounts = ({ counts, style }) => {
  const { t } = useLanguage();
  return (
    <Row gap={space.xs} style={[styles.counts, style]}>
      {MARKS.filter((status) => status === 'present' || counts[status] > 0).map((status) => (
        <Badge
          key={status}
          tone={MARK_LOOKS[status].tone}
          label={t(`attendance.count.${status}`, { count: counts[status] })}
        />
      ))}
    </Row>
  );
};

const styles = StyleSheet.create({ counts: { flexShrink: 1 } });

export default MarkCounts;
