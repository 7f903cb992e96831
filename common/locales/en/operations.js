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
      keyDamaged: 'The server’s copy of the recovery key is damaged. Give the printed key to whoever runs it.',
      interrupted: 'The server stopped before it had finished. It will try again by itself.',
      unexpected: 'The server had a problem. Whoever runs it will find the details in its log.',
    },
    takeNow: 'Take it now',
    lostFiles: 'Documents whose file is missing from the server, and so from this snapshot: %{total}',
    damagedFiles: 'Documents whose file is damaged on the server, and must be uploaded again: %{total}',
    plain: 'not encrypted',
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
      'Every record and document in one encrypted file, in case the server itself is lost. Keep it in another building, apart from the recovery key.',
    download: 'Download a full backup',
  },
  recoveryKey: {
    title: 'Recovery key',
    stepHint: 'Print it and lock it away. Backups are then encrypted, so a stray one exposes nobody.',
    off: {
      title: 'Backups are not encrypted yet',
      message: 'Print the key and lock it away. Backups are then encrypted, and you can download one.',
      action: 'Set up the key',
    },
    on: {
      title: 'Backups are encrypted',
      message: 'Away from this server, only the recovery key opens them.',
      action: 'Show the key',
    },
    password: 'Your password',
    passwordHint: 'The key opens every backup, so Sanara checks that it is you.',
    advice:
      'If the server is lost, nobody can open a backup without this key. Print it, lock it away apart from the backups, and delete the downloaded page.',
    print: 'Page to print',
    stored: 'The key is stored in a safe place',
    encrypt: 'Encrypt the backups',
    done: 'Encryption is on',
    page: {
      intro:
        'The backups of this register are encrypted. If its server is lost, only this key opens them. Nobody can make another.',
      keepTitle: 'Keeping it',
      keep: 'Lock this page away, apart from the backups, and keep a second copy in another building. Whoever has both the key and a backup can read the whole register. Delete this file once it is printed.',
      restoreTitle: 'Restoring on a new server',
      restore:
        'Run this command with your backup’s name, and type the four lines as one when it asks. Spaces and capitals do not matter.',
      decryptTitle: 'Opening a backup without Sanara',
      decrypt:
        'Save the key in a file named key.txt, on one line, in capitals and with no spaces. Then run the free age tool.',
    },
  },
  documentArchive: { fileDamaged: '%{document} (its file is damaged on the server)' },
  errors: {
    file_damaged: 'This document’s file is damaged on the server. Upload it again.',
    data_missing: 'The server has lost its data folder, and can save nothing. Tell whoever runs it.',
    recovery_key_changed: 'This is not the server’s recovery key. Close this window, and show the key again.',
  },
  history: {
    action: { show: 'Shown', store: 'Stored', restore: 'Restored' },
    entity: { recoveryKey: 'Recovery key', backup: 'Backup' },
  },
};
