import { useRead } from '../../hooks/useRead';
import { ActionRow, Columns, Rows, useLanguage } from '../ui';
import Figures from './Figures';
import KeptRecords from './KeptRecords';
import Notices from './Notices';
import RowTabs from './RowTabs';
import Stage from './Stage';
import { useUndo } from './useUndo';

// What an import did, what it left out, and the way back.
const ImportResult = ({ flow }) => {
  const { t, format } = useLanguage();
  const { kind, file, result, reset } = flow;
  const { id, created, enrolled } = result;
  const { data: past } = useRead('/imports/:id', { id });
  const [undo, isUndoing] = useUndo(kind, id);
  const hasChanged = created > 0 || enrolled > 0;
  const another = <ActionRow icon="push-outline" title={t('imports.importAnother')} onPress={reset} />;

  if (past?.undoneAt) {
    return (
      <>
        <Stage icon="arrow-undo-outline" tone="neutral" title={t('imports.undo.done')} message={file.name} />
        <KeptRecords past={past} />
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
          <RowTabs flow={flow} answer={result} />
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
                loading={isUndoing}
                onPress={undo}
              />
            )}
          </Rows>
        </>
      }
    />
  );
};

export default ImportResult;
