export default {
  toDo: {
    title: 'To do',
    line: {
      recoveryKey: { title: 'Nobody holds the recovery key', hint: 'Until someone does, backups are not encrypted.' },
      silentDevices: { title: 'Devices silent for a week', hint: 'Ask their users to connect.' },
      proposals: { title: 'Proposed villages and cooperatives', hint: 'Confirm or merge each one.' },
      duplicates: { title: 'Possible duplicates', hint: 'One person with two records is counted twice.' },
      dropouts: {
        title: 'Students who stopped coming',
        hint: 'Absent from the last two sessions of a running course.',
      },
      rolls: { title: 'Courses with rolls missing', hint: 'Enter the rolls, or say how many sessions were held.' },
      certificates: { title: 'Courses with certificates to issue', hint: 'Some who completed them have none yet.' },
      undertakings: {
        title: 'Students with no undertaking',
        hint: 'They have attended, and no signed paper is on file.',
      },
      signedSheets: {
        title: 'Courses with signed sheets missing',
        hint: 'Attach one for each session, or one for the whole course.',
      },
      overdueVisits: { title: 'People overdue for a visit', hint: 'Nobody has tried to follow them up yet.' },
      doubleHandovers: { title: 'Items handed over twice', hint: 'Check whether the person really got two.' },
    },
    unsent: 'Unsent changes when last heard from: %{number}',
    unsentShort: 'Unsent: %{number}',
    noSilentDevice: 'No device has been silent that long',
    done: 'Nothing is left here',
    doneMessage: 'The dashboard lists whatever else needs action.',
    lastPresent: 'Last present',
    detail: { rolls: 'Rolls recorded', certificates: 'To issue', signedSheets: 'Sheets missing' },
    ofPlanned: '%{number} of %{planned}',
    labelled: '%{label}: %{value}',
    beforeKeeping: 'Still to do for this period',
    beforeKeepingHint: 'These may change its figures, or leave them without proof.',
    keepAnyway: 'Keep it anyway',
  },
  help: {
    topic: {
      toDo: {
        title: 'See what is missing',
        steps: [
          'On the [tabs.dashboard], look under [toDo.title]. With nothing to do, or with a filter on, it is not shown.',
          'Press a line to see its records, then one of them to put it right. The line goes when the last is done.',
          'Archived and imported courses are left out, and so is any paper that you have never used.',
        ],
      },
    },
  },
};
