export default {
  visitOutcome: {
    interviewed: 'Interviewed',
    notFound: 'Not found',
    moved: 'Moved',
    died: 'Died',
    refused: 'Refused',
  },
  field: {
    visitDate: 'Date of the visit',
    outcome: 'Outcome',
    applying: 'Uses what they learnt',
    note: 'Note',
    item: 'Item',
    quantity: 'Quantity',
    handedOn: 'Date of the handover',
    nthTime: 'Handover number',
    followUpEnabled: 'Follow up those who complete a course',
    followUpDays: 'Days from a course’s end to the visit',
  },
  errors: {
    missing_items: 'This item is no longer in the register',
    quantity_range: 'Enter a whole number from 1 to 1,000,000',
    days_range: 'Enter a number of days from 1 to 1,825',
    date_in_future: 'This date has not come yet',
    visit_before_course: 'A visit cannot come before its course',
    subject_not_taught: 'Choose among the subjects of this course',
    no_handovers: 'Nothing has been handed over in this course',
    has_outcomes:
      'Visits or kits are recorded under this course. Delete them first, from the page of each student concerned.',
  },
  history: {
    entity: {
      items: 'Kit item',
      followUps: 'Follow-up visit',
      handovers: 'Kit handover',
      handoverList: 'Handover list',
    },
  },
  sync: {
    kind: {
      createFollowUp: 'Follow-up visit',
      updateFollowUp: 'Visit edited',
      deleteFollowUp: 'Visit deleted',
      createHandover: 'Kit handover',
      updateHandover: 'Handover edited',
      deleteHandover: 'Handover deleted',
    },
  },
  followUps: {
    title: 'Follow-up visits',
    hint: 'Who is due, village by village',
    switchHint:
      'A visit falls due after each training or rehabilitation course that someone completes. Turning this off keeps the visits already made.',
    rule: 'Days from a completed course to its visit: %{days}',
    off: 'An administrator can turn follow-up on in Settings.',
    nobody: 'Nobody is due a visit here',
    people: {
      one: '1 person',
      other: '%{count} people',
    },
    toVisit: 'To visit',
    since: 'Due since',
    dueSince: 'Due since %{date}',
    call: 'Call %{phone}',
    tried: 'Not found on %{date}',
    gone: 'No longer due',
    uses: {
      female: 'Does she use what she learnt?',
      male: 'Does he use what he learnt?',
    },
    notApplying: 'Does not use what they learnt',
    whichSubjects: 'Which subjects?',
    save: 'Save the visits (%{number})',
    incomplete: 'Check the visit to %{name}, then save again',
    add: 'Add a visit',
    deleteQuestion: 'Delete this visit?',
  },
  kits: {
    title: 'Kits',
    handOver: 'Hand over an item',
    none: 'Nothing handed over yet',
    noneHint: 'Record who gets an item, then print the list for them to sign.',
    each: 'Quantity for each person',
    quantity: 'Quantity: %{number}',
    toWhom: 'Who gets it',
    group: {
      completed: 'All who completed',
      everyone: 'Everyone',
      nobody: 'Nobody',
    },
    completed: {
      female: 'Completed the course',
      male: 'Completed the course',
    },
    hadOn: 'Already received on %{date}',
    handTo: 'Hand over (%{number})',
    again: {
      title: 'Give this item again?',
      message: '%{item}: already handed to %{number} of those chosen.',
      confirm: 'Give it again',
    },
    print: 'List to sign (PDF)',
    attach: 'Attach the signed list',
    deleteQuestion: 'Delete this handover?',
    doubles: {
      title: 'Items given twice',
      none: 'Nobody has had an item twice by mistake',
      hint: 'Each was recorded by someone who did not know of the other. If there was only one handover, delete the extra one.',
      keep: 'Each really took place: keep them',
    },
  },
  students: {
    story: 'Story',
    remove: {
      followUps: 'Follow-up visits: %{count}',
      handovers: 'Kit handovers: %{count}',
    },
  },
  reference: {
    title: {
      items: 'Kit items',
    },
    add: {
      items: 'Add an item',
    },
    empty: {
      items: 'No items yet',
    },
    purpose: {
      items: 'List what your courses hand out, such as a net, a smoking oven or fingerlings.',
    },
  },
  paper: {
    handoverList: 'Handover list',
    giverSignature: 'Handed over by (name and signature)',
    date: 'Date',
    inAll: 'In all',
  },
  attachmentKind: {
    handoverList: 'Signed handover list',
  },
  help: {
    topic: {
      followUp: {
        title: 'Visit people after their course',
        steps: [
          'In [tabs.dashboard], open [followUps.title], then a village. This works offline.',
          'For each person, press [visitOutcome.interviewed] and answer the question, or say why there was no interview. Then save.',
          'Whoever is left blank or [visitOutcome.notFound] stays on the list.',
          'To correct a visit or add another, open the person’s page.',
        ],
      },
      kits: {
        title: 'Hand out kits',
        steps: [
          'Open a course, then [kits.title] and [kits.handOver]. An administrator lists the items first.',
          'Choose the item. All who completed are ticked, and you can change that.',
          'Print [kits.print], have it signed, then press [kits.attach].',
        ],
      },
      outcomes: {
        title: 'Set up follow-up and kits',
        steps: [
          'In [tabs.settings], open [followUps.title], turn it on, and say after how many days a visit is due.',
          'Under [reference.title.items], list what is handed out. Each course then offers [kits.title].',
        ],
      },
    },
  },
  helpSearch: {
    also: {
      followUp: 'tracer survey interview outcome due',
      kits: 'equipment distribution net give',
    },
  },
};
