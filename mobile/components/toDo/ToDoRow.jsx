import { router } from 'expo-router';
import { ActionRow, Badge, useLanguage } from '../ui';
import { LINES } from './lines';

// One line of To do, which opens its records. `about` is the period and filters that it was counted for.
const ToDoRow = ({ item: { line, count, unsentCount }, about, onLeave }) => {
  const { t, format } = useLanguage();
  const { icon, address = { pathname: `/to-do/${line}`, params: about }, isUncounted } = LINES[line];
  const open = () => {
    onLeave?.();
    router.push(address);
  };

  return (
    <ActionRow
      icon={icon}
      title={t(`toDo.line.${line}.title`)}
      note={unsentCount > 0 ? t('toDo.unsent', { number: format.number(unsentCount) }) : t(`toDo.line.${line}.hint`)}
      end={!isUncounted && <Badge tone="warning" label={format.number(count)} />}
      onPress={open}
    />
  );
};

export default ToDoRow;
