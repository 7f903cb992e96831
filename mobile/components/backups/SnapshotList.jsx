import { ActionRow, Icon, Rows, useLanguage } from '../ui';

// The snapshots that the server could restore, newest first.
const SnapshotList = ({ snapshots }) => {
  const { t, format } = useLanguage();
  const counted = (key, count) => t(key, { count, total: format.number(count) });

  return (
    <Rows title={t('backups.kept')}>
      {snapshots.map(({ file, createdAt, encrypted, students, documents }) => (
        <ActionRow
          key={file}
          start={<Icon name={encrypted ? 'lock-closed-outline' : 'lock-open-outline'} size={22} tone="quiet" />}
          title={format.dateTime(createdAt)}
          note={format.parts(
            counted('backups.students', students),
            counted('backups.documents', documents),
            !encrypted && t('backups.plain'),
          )}
        />
      ))}
    </Rows>
  );
};

export default SnapshotList;
