import { Button, Sheet, Text, useLanguage } from '../ui';
import { choosing } from './decisions';
import RowList from './RowList';

// The rows that a notice is about. `children` is the sheet of the one that is open.
const NoticeSheet = ({ flow, notice: { code, message, count, rows: numbers }, rows, onOpen, onClose, children }) => {
  const { t } = useLanguage();
  const wanted = new Set(numbers);

  const skipAll = () => {
    onClose();
    flow.adjust(choosing(flow.options, { reason: code }, { action: 'skip', title: t('imports.reason.hidden_rows') }));
  };
  const footer = code === 'hidden_rows' && (
    <Button variant="outline" label={t('imports.choice.skipAll')} onPress={skipAll} />
  );

  return (
    <Sheet title={t('imports.goodToKnow')} footer={footer} onClose={onClose}>
      <Text variant="note">{message}</Text>
      <RowList flow={flow} rows={rows.filter(({ row }) => wanted.has(row))} count={count} onOpen={onOpen} />
      {children}
    </Sheet>
  );
};

export default NoticeSheet;
