// `filler` holds the words of a question that say nothing of its subject, and `also` other words that people use for a topic.
export default {
  helpSearch: {
    filler:
      'a an and are at be can cannot cant could did do does for from have how i if in is it me my need of on or please should the to want was what when where which who why with you',
    also: {
      register: 'add new enter student beneficiary trainee participant person',
      propose: 'missing unlisted unknown hamlet camp',
      proposals: 'proposal approve spelling',
      import: 'load upload spreadsheet csv kobo students',
      course: 'add new course training class enrol',
      attendance: 'mark absent absence present roll call',
      offline: 'offline internet network connection sync without',
      review: 'conflict refused rejected error',
      photograph: 'camera picture series waiting later',
      attachments: 'attachment evidence sign-in sheet paper',
      documents: 'upload scan photo document commitment',
      closing: 'print issue certificate diploma finish evaluate',
      find: 'search look download excel',
      dashboard: 'statistics charts totals',
      progress: 'donor progress cumulative',
      proof: 'evidence audit verify',
      projects: 'donor funder indicator',
      report: 'donor quarter figures pdf',
      account: 'forgot forgotten password login arabic french english',
      lists: 'add village region cooperative subject',
      users: 'new account colleague clerk',
      lostPhone: 'stolen tablet device',
      duplicates: 'duplicate twice same',
      backups: 'backup restore copy',
    },
  },
};
