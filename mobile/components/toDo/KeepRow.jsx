import { useState } from 'react';
import { ActionRow, Button, Rows, Sheet, Text, useAction, useLanguage } from '../ui';
import ToDoRow from './ToDoRow';
import { useToDo } from './useToDo';

// The row that keeps a report. It first shows what is still to do `about` that period and those filters.
const KeepRow = ({ about, isKeeping, onKeep }) => {
  const { t } = useLanguage();
  const { readLines } = useToDo(about, { enabled: false });
  const [lines, setLines] = useState([]);
  const close = () => setLines([]);

  const [check, isChecking] = useAction(async () => {
    const open = await readLines();
    if (open.length > 0) setLines(open);
    else await onKeep();
  });
  const keepAnyway = () => {
    close();
    onKeep();
  };

  return (
    <>
      <ActionRow icon="bookmark-outline" title={t('reports.keep')} loading={isChecking || isKeeping} onPress={check} />
      <Sheet
        visible={lines.length > 0}
        title={t('toDo.beforeKeeping')}
        onClose={close}
        footer={<Button label={t('toDo.keepAnyway')} onPress={keepAnyway} />}
      >
        <Text tone="quiet">{t('toDo.beforeKeepingHint')}</Text>
        <Rows>
          {lines.map((item) => (
            <ToDoRow key={item.line} item={item} about={about} onLeave={close} />
          ))}
        </Rows>
      </Sheet>
    </>
  );
};

export default KeepRow;
