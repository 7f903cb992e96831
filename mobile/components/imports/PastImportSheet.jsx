import { useState } from 'react';
import { useRead } from '../../hooks/useRead';
import { Button, Loaded, Notice, Sheet, Text, useLanguage } from '../ui';
import Figures from './Figures';
import UndoSheet from './UndoSheet';
import UndoSteps from './UndoSteps';

// An earlier import, which can be undone from here.
const PastImportSheet = ({ id, kind, fileName, onUndone, onClose }) => {
  const { t, format } = useLanguage();
  const query = useRead('/imports/:id', { id });
  const [isUndoing, setUndoing] = useState(false);
  const { undoneAt, kept } = query.data ?? {};

  const footer = Boolean(query.data) && (!undoneAt || kept.length > 0) && (
    <Button
      variant="danger"
      label={t(`imports.undo.${undoneAt ? 'again' : 'action'}`)}
      onPress={() => setUndoing(true)}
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
                title={t(`imports.undo.${kept.length > 0 ? 'partly' : 'done'}`)}
                message={format.dateTime(undoneAt)}
              />
            )}
            <UndoSteps title={t('imports.undo.kept')} steps={kept} onLeave={onClose} />
          </>
        )}
      </Loaded>
      {isUndoing && <UndoSheet id={id} kind={kind} onUndone={onUndone} onClose={() => setUndoing(false)} />}
    </Sheet>
  );
};

export default PastImportSheet;
