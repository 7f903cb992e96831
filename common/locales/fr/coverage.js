export default {
  coverage: {
    title: 'Couverture',
    by: { place: 'Par lieu', cooperative: 'Par coopérative' },
    intro: {
      place: 'Chacun est compté là où il habite, où qu’il ait été formé.',
      cooperative: 'Chacun est compté dans sa coopérative, où qu’il habite.',
    },
    summary: 'Encore sans séance : %{number} sur %{total}.',
    column: {
      registered: 'Enregistrés',
      women: 'Femmes enregistrées',
      trained: 'Formés',
      womenTrained: 'Femmes formées',
      lastSession: 'Dernière séance',
    },
    registeredLine: 'Enregistrés : %{number} (femmes : %{women})',
    trainedLine: 'Formés : %{number} (femmes : %{women})',
    lastLine: 'Dernière séance : %{date}',
    unreached: 'Aucune séance',
    empty: 'Rien n’est répertorié ici',
    emptyMessage: 'Choisissez un autre lieu. Un administrateur ajoute les lieux et les coopératives dans les réglages.',
  },
  history: { entity: { coverage: 'Tableau de couverture' } },
  help: {
    topic: {
      coverage: {
        title: 'Repérer les lieux oubliés',
        steps: [
          'Ouvrez [dashboard.report] depuis le [tabs.dashboard], puis [coverage.title].',
          'Tous les lieux y figurent. Celui dont aucun habitant n’a rien suivi porte la mention [coverage.unreached].',
          'Appuyez sur un lieu pour le détailler, jusqu’aux apprenants d’un village. Appuyez sur [coverage.by.cooperative] pour les coopératives.',
          '[actions.exportSpreadsheet] télécharge le tableau affiché.',
        ],
      },
    },
  },
};
