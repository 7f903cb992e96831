export default {
  errors: {
    cancelled: 'Cancelled',
    device_storage: 'Nothing was saved: this device’s storage is full. Free some space, then try again.',
    date_unconfirmed: 'This device’s clock was wrong. Confirm the session’s date under Needs review.',
    not_in_backup: 'The server was restored from a backup',
  },
  sync: {
    title: 'Sync',
    now: 'Sync now',
    done: 'Sync finished',
    last: 'Last sync',
    never: 'Not yet',
    failed: 'The last sync didn’t finish. Sanara keeps trying.',
    wrongClock: 'This device’s clock is wrong. Sanara goes by the server’s time, but set the clock before you leave.',
    offline: 'Offline',
    partial: 'only part of the register is here',
    useOtherTab: 'use the Sanara tab that you opened first',
    unsent: 'Not sent',
    waiting: { one: '1 change to send', other: '%{count} changes to send' },
    toReview: { one: '1 needs review', other: '%{count} need review' },
    marks: { one: '1 mark', other: '%{count} marks' },
    badge: {
      online: 'Online',
      offline: 'Not connected',
      upToDate: 'Up to date',
      downloading: 'Downloading %{percent}%',
      sending: 'Sending',
      notSynced: 'Not synced',
      toReview: 'To review',
    },
    kind: {
      createStudent: 'New student',
      updateStudent: 'Student edited',
      deleteStudent: 'Student deleted',
      enrollStudents: 'Enrollment',
      saveAttendance: 'Attendance',
      saveEvaluation: 'Evaluation',
      deleteEvaluation: 'Evaluation deleted',
      unenrollStudent: 'Removed from a course',
      deleteSession: 'Session deleted',
      saveScores: 'Test scores',
      saveHeadCount: 'Head count',
      createCourse: 'New course',
      updateCourse: 'Course edited',
      deleteCourse: 'Course deleted',
      createTeacher: 'New teacher',
      updateTeacher: 'Teacher edited',
      deleteTeacher: 'Teacher deleted',
      proposeVillage: 'Village proposed',
      proposeCooperative: 'Cooperative proposed',
    },
    progress: {
      sending: 'Sending your changes',
      catchingUp: 'Updating the register: %{percent}%',
      starting: 'Waiting for the first records',
      changesLeft: 'Changes left: %{number}',
      recordsLeft: 'Records left: %{number}',
      underAMinute: 'less than a minute',
      minutes: { one: 'about a minute', other: 'about %{count} minutes' },
    },
    field: {
      ready: 'Ready for the field',
      readyMessage:
        'The whole register is on this device. With no signal you can search it, register and enroll students, take attendance and evaluate teachers.',
      notReady: 'Works only with a connection',
      almost: 'Almost ready',
      installing: 'Stay connected while the browser stores the app, so that it reopens with no signal.',
      downloading: 'Downloading the register: %{percent}%',
      keepWorking: 'You can work meanwhile. Let it finish before you go where there is no signal.',
      resumes:
        'The download goes on from here when the connection is back. Until then, lists and totals are incomplete.',
      mayBeCleared:
        'This browser may clear Sanara’s data if it runs short of space. Install Sanara from the browser’s menu to prevent that.',
      full: 'This device’s storage is full',
      freeSpace:
        'What is already saved here can still be sent, but new work may not fit. Delete some videos, photos or apps before you leave.',
      outdated: 'Sanara needs updating',
      installUpdate:
        'The server has a newer version. Ask your administrator for it, and install it over this one, without uninstalling.',
      reopenToUpdate:
        'The server has a newer version. Stay connected while it downloads, then close Sanara and open it again.',
      notInstalled: 'Install Sanara before you leave',
      addToHomeScreen:
        'This browser erases Sanara’s data after seven days without a visit. Press Share, then Add to Home Screen (on a Mac, Add to Dock), and sign in there.',
      syncThenInstall:
        'This browser erases Sanara’s data after seven days without a visit. Sync first, then install: changes that wait in this tab don’t move to the installed app.',
      whyInstall: 'Install Sanara to open it from your home screen, and so that the browser keeps its data.',
      install: 'Install',
      sharedComputer: 'You signed in on a shared computer, so nothing is kept here.',
      otherTab: 'Another Sanara tab holds the offline copy. Close that tab to use the copy here.',
      plainHttp: 'A browser keeps the register only at an https address. Ask your administrator for one.',
      unavailable:
        'Sanara could not open its storage on this device. Leave private browsing or free some space, then reopen the app.',
    },
    signOut: {
      title: 'Sign out?',
      unsent: {
        one: '1 change has not reached the server. It waits on this device until you sign in here again.',
        other: '%{count} changes have not reached the server. They wait on this device until you sign in here again.',
      },
      offline: 'The register will be removed from this device, and you will need a connection to sign in again.',
      confirm: 'Sign out',
    },
  },
  review: {
    title: 'Needs review',
    intro: 'The server has not taken these changes. They stay on this device until you decide.',
    empty: 'Nothing to review',
    emptyMessage: 'If the server can’t take one of your changes, it waits here with the reason.',
    differs: 'What differs',
    mine: 'Mine',
    theirs: 'On the server',
    same: 'The server already has the same values.',
    waitingWithIt: 'Waiting with it',
    correctIt: 'Correct the details to send them.',
    whichDay: 'The sheet was saved for %{date}. On which day was the session held?',
    goesByItself: 'This is sent by itself once the cause is put right.',
    applyMine: 'Apply mine',
    keepTheirs: 'Keep the server’s',
    fix: 'Fix and send',
    sendAgain: 'Send again',
    deleteAnyway: 'Delete anyway',
    sameRecord: 'This is the same person',
    chooseRows: 'Confirm my choices',
    rowByRow: 'To decide row by row, press the value to keep.',
    createAgain: 'Register again',
    changeDate: 'Confirm the date',
    sent: 'Sent',
    queued: 'Saved on this device, to be sent at the next sync',
    discard: {
      title: 'Discard what you entered?',
      message: {
        one: 'This change will never be sent. You can’t undo this.',
        other: 'These %{count} changes will never be sent. You can’t undo this.',
      },
    },
    elsewhere: {
      count: { one: '1 change waits on this device', other: '%{count} changes wait on this device' },
      signedOut: 'Unsent work leaves once its author signs in here again.',
      otherTab: 'Go to the Sanara tab that you opened first to send or review your work, or close that tab.',
      sharedComputer:
        'To send or review your work, sign out, then sign in without ticking “This is a shared computer”.',
    },
    why: {
      updated_elsewhere: {
        message: 'Someone changed this before yours arrived. Theirs stands unless you apply yours.',
      },
      edited_before_deletion: {
        message: 'Someone edited this student before your deletion arrived, so the record was kept.',
      },
      course_full: {
        message:
          'The last seat was taken first. Raise the course’s capacity or free a seat, and this is sent by itself.',
      },
      course_archived: { message: 'Ask an administrator to unarchive the course. This is then sent by itself.' },
      forbidden: {
        message: 'You can now only view the register. If an administrator lets you edit again, this is sent by itself.',
      },
      not_enrolled: { message: 'Enroll the student again to keep these marks.', remedy: 'Enroll again' },
      not_in_backup: { message: 'You sent this after the backup was made, so the server no longer has it.' },
      server_error: {
        title: 'The server keeps failing on this change',
        message:
          'Your other changes go on without it, and Sanara tries it again from time to time. If it stays here, tell your administrator.',
      },
      students_deleted: {
        title: 'This student is not in the register',
        message:
          'Their record was deleted before your change arrived, and this can’t be saved without it. If that was a mistake, register them again and enter this anew. Then discard it here.',
      },
      edited_after_deletion: {
        title: 'This student is not in the register',
        message: 'Their record was deleted before your change arrived. Register them again to keep what you entered.',
      },
      courses_deleted: {
        title: 'This course is not in the register',
        message: 'It was deleted before your change arrived, so this can no longer be saved.',
      },
      date_unconfirmed: { title: 'This device’s clock was wrong' },
      attached_since: { title: 'The record was not deleted', message: 'Since you saw this record, someone has added:' },
      national_id_taken: {
        message: 'If this is the same person, what waits here goes to their record. If not, correct the national ID.',
      },
    },
  },
};
