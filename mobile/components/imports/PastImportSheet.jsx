import { useRead } from '../../hooks/useRead';
import { Button, Loaded, Notice, Sheet, Text, useLanguage } from '../ui';
import Figures from './Figures';
import KeptRecords from './KeptRecords';
import { useUndo } from './useUndo';

// An earlier import, which can be undone from here.
const PastImportSheet = ({ id, kind, fileName, onClose }) => {
  const { t, format } = useLanguage();
  const query = useRead('/imports/:id', { id });
  const [undo, isUndoing] = useUndo(kind, id);
  const { undoneAt, kept } = query.data ?? {};

  const footer = Boolean(query.data) && (!undoneAt || kept.length > 0) && (
    <Button
      variant="danger"
      label={t(`imports.undo.${undoneAt ? 'again' : 'action'}`)}
      loading={isUndoing}
      onPress={undo}
    />
  );

  return (
    <Sheet title={fileName} footer={footer} onClose={onClose}>
      <Loaded query={query}>
        {(past) => (
          <>
            <Text variant="note" tone="quiet">
              {format.parts(format.dateTime(past.importedAt), past.userName)}
            </Text>
            <Figures flush kind={kind} answer={past} />
            {undoneAt && (
              <Notice
                tone="neutral"
                icon="arrow-undo-outline"
                title={t('imports.undo.done')}
                message={format.dateTime(undoneAt)}
              />
            )}
            <KeptRecords past={past} onLeave={onClose} />
          </>
        )}
      </Loaded>
    </Sheet>
  );
};

export default PastImportSheet;
