import { ActionRow, Icon, Rows, useLanguage } from '../ui';

// The snapshots that the server could restore, newest first.
const SnapshotList = ({ snapshots }) => {
  const { t, format } = useLanguage();
  const counted = (key, count) => t(key, { count, total: format.number(count) });

  return (
    <Rows title={t('backups.kept')}>
      {snapshots.map(({ file, createdAt, students, documents }) => (
        <ActionRow
          key={file}
          start={<Icon name="moon-outline" size={22} tone="quiet" />}
          title={format.dateTime(createdAt)}
          note={format.parts(counted('backups.students', students), counted('backups.documents', documents))}
        />
      ))}
    </Rows>
  );
};

export default SnapshotList;
