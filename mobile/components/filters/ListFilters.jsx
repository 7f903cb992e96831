import { Children } from 'react';
import { StyleSheet } from 'react-native';
import { space } from '../../config/theme';
import { Button, FilterBar, Row, Text, useIsWide, useLanguage } from '../ui';

// A FilterBar with "Clear filters". A phone also says how many pills are set, since some are scrolled out of sight.
const ListFilters = ({ search, onClear, children }) => {
  const { t } = useLanguage();
  const isWide = useIsWide();
  const count = Children.toArray(children).filter((pill) => pill.props.value).length;
  const clear = count > 0 && onClear && <Button variant="text" label={t('actions.clearFilters')} onPress={onClear} />;

  return (
    <>
      <FilterBar search={search && { maxLength: 100, ...search }}>
        {children}
        {isWide && clear}
      </FilterBar>
      {!isWide && clear && (
        <Row spread style={styles.summary}>
          <Text variant="note" tone="quiet">
            {t('dashboard.filtersSet', { count })}
          </Text>
          {clear}
        </Row>
      )}
    </>
  );
};

const styles = StyleSheet.create({ summary: { marginTop: -6, marginBottom: -space.md, marginEnd: -space.md } });

export default ListFilters;
