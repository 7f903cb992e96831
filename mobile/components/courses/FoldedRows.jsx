import { useState } from 'react';
import { StyleSheet } from 'react-native';
import { space } from '../../config/theme';
import { Button, Rows, Text, useLanguage } from '../ui';

export const FIRST_ROWS = 6;
const MORE_ROWS = 50;

// A card that starts with a few rows, so that what lies below stays within reach. `children` go above them.
const FoldedRows = ({ items, renderRow, emptyMessage, children }) => {
  const { t } = useLanguage();
  const [limit, setLimit] = useState(FIRST_ROWS);

  return (
    <Rows>
      {children}
      {items.slice(0, limit).map(renderRow)}
      {items.length === 0 && (
        <Text tone="quiet" center style={styles.empty}>
          {emptyMessage}
        </Text>
      )}
      {items.length > limit && (
        <Button
          variant="text"
          icon="chevron-down"
          label={t('courses.showMore', { count: items.length - limit })}
          onPress={() => setLimit(limit + MORE_ROWS)}
        />
      )}
    </Rows>
  );
};

const styles = StyleSheet.create({ empty: { padding: space.xl } });

export default FoldedRows;
