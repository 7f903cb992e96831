import { useState } from 'react';
import { StyleSheet } from 'react-native';
import { space } from '../../config/theme';
import { Button, Rows, SearchBox, Text, useLanguage } from '../ui';

const FIRST_ROWS = 6;
const MORE_ROWS = 50;

// A card that starts with a few rows, so that what lies below stays within reach. Unfolding it also shows `search`.
const FoldedRows = ({ items, renderRow, emptyMessage, search, children }) => {
  const { t } = useLanguage();
  const [limit, setLimit] = useState(FIRST_ROWS);

  return (
    <Rows>
      {children}
      {search && limit > FIRST_ROWS && <SearchBox {...search} style={styles.search} />}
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

const styles = StyleSheet.create({ search: { margin: space.md }, empty: { padding: space.xl } });

export default FoldedRows;
