export default {
  dataOut: {
    title: 'Data',
    workbook: 'Download the workbook',
    workbookHint: 'Every table in one Excel file, with a sheet that explains the columns. It holds people’s names.',
    csv: 'One table as CSV',
  },
  dataKeys: {
    title: 'Data keys',
    intro:
      'With a key, Excel or Power BI fetches these tables by itself. A key opens nothing else, and each use is noted in the history.',
    askAdministrator: 'For Excel or Power BI to fetch these tables by itself, ask an administrator for a data key.',
    add: 'New key',
    nameHint: 'Who or what will use it, such as “Ministry dashboard”',
    allProjects: 'The whole programme',
    places: 'Places',
    placesHint: 'It gives the courses held there, and the people who live or train there.',
    namesHint: 'Also national IDs, phones, full birth dates and certificate codes. Figures need none of these.',
    key: 'Key',
    shownOnce: 'Copy the key now, and keep it as you would a password. It is not shown again.',
    notShownAgain: 'A key is shown only once. If you don’t have this one, revoke it and make another.',
    howTo:
      'In Excel or Power BI, get data from the web and paste an address below. Choose “Basic”, type any user name, and give the key as the password.',
    copy: 'Copy: %{label}',
    copied: 'Copied',
    used: 'Last used %{when}',
    unused: 'Not used yet',
    uses: 'See its uses',
    revoke: 'Revoke',
    revokeTitle: 'Revoke “%{name}”?',
    revokeMessage: 'It stops working at once, and for good. What was already fetched stays where it is.',
    revoked: 'Key revoked',
  },
  help: {
    topic: {
      data: {
        title: 'Analyse the data in Excel',
        steps: [
          'Open [dashboard.report] from the [tabs.dashboard], then [dataOut.title]. Set filters, or leave them for everything.',
          'Press [dataOut.workbook]. Its last sheet, [dataOut.guide.name], explains the others.',
          'Build a pivot table on [dataOut.table.participations]. To count people, count the distinct values of [dataOut.column.studentId].',
        ],
      },
      dataKeys: {
        title: 'Connect Excel or Power BI',
        steps: [
          'Open [dashboard.report], then [dataOut.title], and press [dataKeys.add]. Make one key for each recipient.',
          'Limit it to a project or to places if you wish. Tick [history.field.withNames] only if they need to know who is who.',
          'Copy the key, which is shown once, and the addresses. Excel takes the key as a “Basic” password.',
          'To end the access, open the key and press [dataKeys.revoke].',
        ],
      },
    },
  },
};
