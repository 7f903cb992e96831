export default {
  projects: {
    usual: {
      people: 'Personnes touchées',
      trained: 'Personnes formées',
      personDays: 'Jours-personnes de formation',
      coursesHeld: 'Formations tenues',
      improved: 'Apprenants ayant progressé au test',
    },
  },
  field: {
    project: 'Projet',
    funder: 'Bailleur',
    yearStartMonth: 'Son année commence en',
    figure: 'Ce qu’il compte',
    filters: 'Filtres',
    yearTargets: 'Cibles annuelles',
    finalTarget: 'Cible finale',
    importedSessions: 'Séances importées',
    importedDays: 'Jours de présence importés',
  },
  errors: {
    missing_projects: 'Ce projet ne figure plus dans le registre',
    missing_courses: 'L’une de ces formations ne figure plus dans le registre',
    target_range: 'Saisissez un nombre entier, ou laissez vide',
    too_many_indicators: 'Un projet compte au plus %{most} indicateurs',
  },
  history: {
    entity: {
      projects: 'Projet',
      indicators: 'Indicateur',
    },
  },
};
