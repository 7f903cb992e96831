import { useState } from 'react';
import { StyleSheet } from 'react-native';
import { MAX_PAGE_SIZE } from '../../../common/rules/filters.js';
import { space } from '../../config/theme';
import { useRead } from '../../hooks/useRead';
import { ActionRow, Badge, Rows, Text, useLanguage } from '../ui';
import DataKeySheet from './DataKeySheet';
import NewDataKeySheet from './NewDataKeySheet';

// The keys with which Excel and Power BI fetch the `tables` by themselves.
const DataKeys = ({ tables }) => {
  const { t, format } = useLanguage();
  const keys = useRead('/data-keys', { pageSize: MAX_PAGE_SIZE }).data?.items ?? [];
  const [isAdding, setAdding] = useState(false);
  const [shown, setShown] = useState(null);

  return (
    <>
      <Rows title={t('dataKeys.title')}>
        <Text variant="note" tone="quiet" style={styles.intro}>
          {t('dataKeys.intro')}
        </Text>
        {keys.map((dataKey) => (
          <ActionRow
            key={dataKey.id}
            icon="key-outline"
            title={dataKey.name}
            note={
              dataKey.lastUsedAt
                ? t('dataKeys.used', { when: format.relative(dataKey.lastUsedAt) })
                : t('dataKeys.unused')
            }
            end={dataKey.withNames && <Badge tone="warning" label={t('history.field.withNames')} />}
            onPress={() => setShown(dataKey)}
          />
        ))}
        <ActionRow icon="add" title={t('dataKeys.add')} onPress={() => setAdding(true)} />
      </Rows>
      {isAdding && <NewDataKeySheet onMade={setShown} onClose={() => setAdding(false)} />}
      {shown && <DataKeySheet dataKey={shown} tables={tables} onClose={() => setShown(null)} />}
    </>
  );
};

const styles = StyleSheet.create({ intro: { paddingHorizontal: space.lg, paddingBottom: space.md } });

export default DataKeys;
