import { memo } from 'react';
import { Card, Grid, Rows, useIsWide, useLanguage } from '../ui';
import ToDoRow from './ToDoRow';
import { useToDo } from './useToDo';

// What needs action. With nothing to do there is no card.
const ToDoCard = () => {
  const { t } = useLanguage();
  const isWide = useIsWide();
  const rows = useToDo().lines.map((item) => <ToDoRow key={item.line} item={item} />);
  if (rows.length === 0) return null;

  return isWide && rows.length > 1 ? (
    <Card flush title={t('toDo.title')}>
      <Grid wideColumns={2}>{rows}</Grid>
    </Card>
  ) : (
    <Rows title={t('toDo.title')}>{rows}</Rows>
  );
};

export default memo(ToDoCard);
