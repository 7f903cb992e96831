export default {
  backups: {
    nightly: 'Nightly snapshot',
    last: 'Last taken %{when}',
    none: 'No snapshot yet',
    noneMessage: 'The server will take the first one within a few minutes.',
    running: 'Taking a snapshot…',
    runningMessage: 'Everyone can keep working meanwhile.',
    off: 'Nightly snapshots are off',
    offMessage: 'Whoever runs the server can turn them on with the SNAPSHOTS_KEPT setting.',
    failed: 'The snapshot failed %{when}',
    reason: {
      noRoom: 'The server’s disk is nearly full. Ask whoever runs the server to free some space.',
      unwritable: 'The server cannot write to its folders. Ask whoever runs it to check the disk and its permissions.',
      interrupted: 'The server stopped before it had finished. It will try again by itself.',
      unexpected: 'The server had a problem. Whoever runs it will find the details in its log.',
    },
    takeNow: 'Take it now',
    lostFiles: 'Documents whose file is missing from the server, and so from this snapshot: %{total}',
    schedule: {
      one: 'Taken each night at 02:00, or as soon as the server is back on. The last one is kept in this folder:',
      other:
        'Taken each night at 02:00, or as soon as the server is back on. The last %{count} are kept in this folder:',
    },
    kept: 'Snapshots on the server',
    students: { one: '1 student', other: '%{total} students' },
    documents: { one: '1 document', other: '%{total} documents' },
    archive: 'Full backup',
    archiveMessage:
      'Every record and document in one file, in case the server itself is lost. It holds personal details and is not encrypted: keep it locked away, in another building.',
    download: 'Download a full backup',
  },
  history: {
    action: { restore: 'Restored' },
    entity: { backup: 'Backup' },
  },
};
