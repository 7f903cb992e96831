export default {
  coverage: {
    title: 'Coverage',
    by: { place: 'By place', cooperative: 'By cooperative' },
    intro: {
      place: 'People count where they live, wherever they trained.',
      cooperative: 'People count in their cooperative, wherever they live.',
    },
    summary: 'With no session yet: %{number} of %{total}.',
    column: {
      registered: 'Registered',
      women: 'Women registered',
      trained: 'Trained',
      womenTrained: 'Women trained',
      lastSession: 'Last session',
    },
    registeredLine: 'Registered: %{number} (women: %{women})',
    trainedLine: 'Trained: %{number} (women: %{women})',
    lastLine: 'Last session: %{date}',
    unreached: 'No session yet',
    empty: 'Nothing is listed here',
    emptyMessage: 'Choose another place. An administrator adds places and cooperatives in Settings.',
  },
  history: { entity: { coverage: 'Coverage table' } },
  help: {
    topic: {
      coverage: {
        title: 'Find the places left out',
        steps: [
          'Open [dashboard.report] from the [tabs.dashboard], then [coverage.title].',
          'Every place is listed. One whose people have attended nothing is marked [coverage.unreached].',
          'Press a place to see its parts, down to a village’s students. Press [coverage.by.cooperative] for the cooperatives.',
          '[actions.exportSpreadsheet] downloads the table shown.',
        ],
      },
    },
  },
};
