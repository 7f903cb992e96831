import { Notice, useLanguage } from '../ui';

// Points to a roll call that holds marks which are not saved.
const UnsavedNotice = ({ date, onOpen, style }) => {
  const { t, format } = useLanguage();
  return (
    <Notice
      tone="warning"
      message={t('attendance.draft.notice', { date: format.date(date) })}
      action={onOpen && { label: t('actions.view'), onPress: () => onOpen(date) }}
      style={style}
    />
  );
};

export default UnsavedNotice;
