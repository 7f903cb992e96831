export default {
  duplicates: {
    title: 'Possible duplicates',
    warning: 'This person may already be registered',
    pickThis: 'Use this record',
    openRecord: 'Open the record',
    likelyRows: 'May already be registered: %{number}',
    likelyRowsNote: 'They will be added all the same. An administrator can merge two records later.',
    resembles: 'Resembles %{name}',
    none: 'No likely duplicates',
    method: 'Two records show here when their names are alike and they share a village, a phone or a birth date.',
    pairs: {
      one: '%{count} pair',
      other: '%{count} pairs',
    },
    compare: 'Compare two records',
    choose: 'Where the two differ, choose what to keep. Everything else is kept from both.',
    side: {
      kept: 'First record',
      other: 'Second record',
    },
    dismiss: 'Different people',
    dismissed: 'This pair won’t be shown again',
    merge: 'Merge',
    confirmMerge: 'Merge these two records?',
    mergeMessage:
      'They become one student, with the courses, attendance and certificates of both. Any value or document that you didn’t choose is deleted. This can’t be undone.',
    merged: 'The two records are now one',
  },
  errors: {
    merge_undecided: 'Choose what to keep wherever the two records differ',
  },
  history: {
    entity: {
      dismissedPairs: 'Two records found to be different people',
    },
  },
};
