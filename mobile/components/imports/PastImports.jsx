import { useState } from 'react';
import { useEveryPage } from '../../hooks/useEveryPage';
import { ActionRow, Badge, Card, Loaded, Text, useLanguage } from '../ui';
import LongRows from './LongRows';
import PastImportSheet from './PastImportSheet';

// The imports of one kind, newest first.
const PastImports = ({ kind }) => {
  const { t, format } = useLanguage();
  const { query, records } = useEveryPage(`/imports/${kind}`);
  const [opened, setOpened] = useState(null);

  const renderImport = (past) => (
    <ActionRow
      key={past.id}
      title={past.fileName}
      note={format.parts(format.dateTime(past.importedAt), past.userName, past.courseTitle)}
      end={
        past.undoneAt ? (
          <Badge label={t(`imports.past.${past.keptCount > 0 ? 'partly' : 'undone'}`)} />
        ) : (
          <Badge tone="success" icon="add" label={format.number(past.created)} />
        )
      }
      onPress={() => setOpened(past)}
    />
  );

  return (
    <>
      <Loaded query={query}>
        {() =>
          records.length > 0 ? (
            <LongRows title={t('imports.past.title')} items={records} renderItem={renderImport} />
          ) : (
            <Card title={t('imports.past.title')}>
              <Text variant="note" tone="quiet">
                {t('imports.past.empty')}
              </Text>
            </Card>
          )
        }
      </Loaded>
      {opened && <PastImportSheet {...opened} onClose={() => setOpened(null)} />}
    </>
  );
};

export default PastImports;
