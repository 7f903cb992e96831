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
    search: 'Name or phone',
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
    addNote: 'Add a note',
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
  reports: {
    figure: {
      due: 'Due a visit',
      followedUp: 'Interviewed',
      applying: 'Applying',
      equipped: 'Equipped',
      quantity: 'Quantity',
      subjects: 'Subjects',
    },
    underFigure: {
      due: {
        one: 'Due a visit',
        other: 'Due a visit',
      },
      followedUp: {
        one: 'Interviewed',
        other: 'Interviewed',
      },
      applying: {
        one: 'Uses what they learnt',
        other: 'Use what they learnt',
      },
      equipped: {
        one: 'Person equipped',
        other: 'People equipped',
      },
    },
    rate: {
      applying: '%{part} applying, of %{whole} interviewed',
      followedUp: '%{part} interviewed, of %{whole} due',
    },
    definition: {
      due: 'Those who were waiting for a follow-up visit at any time in the period, or were visited in it. Someone found to have died by its end is left out, unless they were interviewed in it.',
      followedUp: 'Those interviewed at a follow-up visit in the period, each counted once.',
      applying: 'Those who said, on the day of their latest interview in the period, that they use what they learnt.',
      equipped: 'Those handed at least one item in the period, each counted once.',
      quantity: 'How many of an item were handed over in the period.',
      subjects:
        'A subject counts the people whose course taught it. Someone who uses what they learnt but named no subject is not counted as interviewed about any.',
    },
    breakdown: {
      bySubject: 'By subject',
      byItem: 'By item',
    },
  },
  proof: {
    changed: {
      followUps: 'A visit was recorded, changed or deleted',
      handovers: 'A handover was recorded, changed or deleted',
    },
    noHandoverList: 'No signed handover list',
  },
  dataOut: {
    table: {
      visits: 'Visits',
      handovers: 'Handovers',
    },
    rowOf: {
      visits: 'One row for each follow-up visit, whatever its outcome.',
      handovers: 'One row for each time that a person was handed an item.',
    },
    meaning: {
      visitDate: 'Reports count a visit on this date.',
      outcome: 'Interviewed, not found, moved, died or refused.',
      applying: '1 if they use what they learnt, otherwise 0. Empty if they were not asked.',
      subjects: 'Those of the course’s subjects that they say they use.',
      note: 'As the visitor wrote it.',
      handedOn: 'Reports count a handover on this date.',
      item: 'What was handed over.',
      quantity: 'How many this person got.',
    },
  },
};
