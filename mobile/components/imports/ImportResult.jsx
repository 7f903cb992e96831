import { useMemo, useState } from 'react';
import { useRead } from '../../hooks/useRead';
import { ActionRow, Columns, Rows, useLanguage } from '../ui';
import Figures from './Figures';
import Notices from './Notices';
import { groupRows, rowsOf } from './rowGroups';
import RowTabs from './RowTabs';
import Stage from './Stage';
import UndoSheet from './UndoSheet';
import UndoSteps from './UndoSteps';

// What an import did, what it left out, and the way back.
const ImportResult = ({ flow }) => {
  const { t, format } = useLanguage();
  const { kind, file, options, result, reset } = flow;
  const { id, created, updated, enrolled } = result;
  const { data: past } = useRead('/imports/:id', { id });
  const [isUndoing, setUndoing] = useState(false);
  const groups = useMemo(() => groupRows(rowsOf(result, options)), [result, options]);
  const hasChanged = created > 0 || updated > 0 || enrolled > 0;
  const another = <ActionRow icon="push-outline" title={t('imports.importAnother')} onPress={reset} />;

  if (past?.undoneAt) {
    return (
      <>
        <Stage
          icon="arrow-undo-outline"
          tone="neutral"
          title={t(`imports.undo.${past.kept.length > 0 ? 'partly' : 'done'}`)}
          message={file.name}
        />
        <UndoSteps title={t('imports.undo.kept')} steps={past.kept} onLeave={() => {}} />
        <Rows>{another}</Rows>
      </>
    );
  }

  const title =
    created > 0
      ? t(`imports.${kind}.done`, { count: created, number: format.number(created) })
      : t(hasChanged ? 'shell.saved' : 'imports.nothingAdded');

  return (
    <Columns
      ratio={1.6}
      start={
        <>
          <Stage
            icon="checkmark-circle-outline"
            tone={hasChanged ? 'success' : 'neutral'}
            title={title}
            message={file.name}
          >
            <Figures flush kind={kind} answer={result} />
          </Stage>
          <RowTabs flow={flow} groups={groups} />
        </>
      }
      end={
        <>
          <Notices notices={result.notices} />
          <Rows>
            {another}
            {hasChanged && (
              <ActionRow
                danger
                icon="arrow-undo-outline"
                title={t('imports.undo.action')}
                onPress={() => setUndoing(true)}
              />
            )}
          </Rows>
          {isUndoing && <UndoSheet id={id} kind={kind} onClose={() => setUndoing(false)} />}
        </>
      }
    />
  );
};

export default ImportResult;
