export default {
  errors: {
    course_imported:
      'Cette formation est un résumé importé. On n’y fait pas l’appel, et on n’y inscrit que par import.',
    course_not_past: 'Une formation importée doit avoir pris fin avant aujourd’hui',
  },
  courses: {
    imported: 'Importée',
    importedNote: 'Cette formation est un résumé importé, sans appel par séance. Ses jours comptent à sa date de fin.',
  },
  imports: {
    participations: {
      title: 'Importer les années passées',
      heading: 'Reprenez les formations d’avant Sanara',
      intro:
        'Une ligne par personne et par formation : son identité, l’intitulé, les dates, les séances et ses jours de présence. Lieu, type, projet et notes sont facultatifs.',
      sheet: 'Participations',
      templateName: 'Modèle formations passées',
      run: { one: 'Importer %{number} participation', other: 'Importer %{number} participations' },
      done: { one: '%{number} participation ajoutée', other: '%{number} participations ajoutées' },
      undone: { one: '%{number} participation retirée', other: '%{number} participations retirées' },
      existing: 'Au registre',
      skipped: 'Ces personnes sont déjà dans cette formation. Leurs jours et leurs notes ne changent pas.',
      open: 'Voir les formations',
    },
    newStudents: 'Nouveaux apprenants : %{number}',
    newCourses: 'Nouvelles formations : %{number}',
    daysPresent: 'Jours de présence : %{days} sur %{sessions}',
    scoreBefore: 'Test d’entrée : %{score}',
    scoreAfter: 'Test de sortie : %{score}',
    pastCourses: {
      title: 'Formations du fichier',
      note: 'Sans lieu indiqué, c’est le village du plus grand nombre de participants. Sans type, c’est « Formation ».',
      sessions: 'Séances : %{number}',
      known: 'Déjà au registre',
    },
    unknown: { addProject: 'S’il est nouveau, ajoutez-le d’abord aux projets, dans les réglages.' },
    undo: {
      count: { courses: 'Formations : %{number}', projects: 'Projets : %{number}' },
    },
    field: {
      courseTitle: 'Intitulé de la formation',
      startDate: 'Date de début',
      endDate: 'Date de fin',
      sessions: 'Séances',
      coursePlace: 'Lieu de la formation',
      courseKind: 'Type de formation',
      project: 'Projet',
      daysPresent: 'Jours de présence',
      scoreBefore: 'Test d’entrée',
      scoreAfter: 'Test de sortie',
    },
    cause: {
      day_unreadable: 'Cette date n’a pas été comprise. Écrivez-la en entier, comme 25/03/2024.',
      days_range: 'Indiquez un nombre entier, de 0 au nombre de séances de la formation',
      kind_unknown: 'Écrivez Formation, Sensibilisation ou Réinsertion, ou laissez la cellule vide.',
      project_unknown: 'Ce projet n’est pas au registre',
      project_ambiguous: 'Plusieurs projets portent ce nom',
      course_varies: 'D’autres lignes de cette formation donnent ici une autre valeur',
      course_ambiguous: 'Plusieurs formations ont cet intitulé et ces dates. Indiquez le lieu de celle-ci.',
      course_not_summary:
        'Cette formation est au registre avec son propre appel. Inscrivez la personne depuis sa page.',
      course_too_large: 'Une formation compte 500 personnes au plus. Donnez à chaque groupe son intitulé ou son lieu.',
      sessions_differ: 'Cette formation a été importée avec un autre nombre de séances : %{sessions}',
      participation_repeated: 'La ligne %{row} a la même personne dans la même formation',
      person_failed: 'C’est la personne de la ligne %{row}. Corrigez cette ligne-là.',
    },
    notice: {
      course_from_above: '%{where} : aucune formation n’est indiquée, c’est donc celle de la ligne du dessus.',
      course_joined: '%{where} : ajout à une formation déjà importée, qui garde son lieu, son type et son projet.',
      year_from_past_age: '%{where} : l’année de naissance est déduite de l’âge au début de la formation.',
      part_of_date: '%{where} : les mots qui entourent la date de la formation ne sont pas gardés.',
      score_scaled: '%{where} : les notes sont ramenées sur 100, donc 12/20 vaut 60.',
      person_varies: '%{where} : une ligne précédente décrit cette personne autrement, et c’est elle qui est gardée.',
      course_kept:
        '%{where} : le registre a un autre type, projet ou nombre de séances pour cette formation, et le garde.',
      result_kept: '%{where} : le registre a d’autres jours ou d’autres notes pour cette participation, et les garde.',
    },
    reason: {
      returning: 'Personnes déjà au registre',
      repeat_person: 'Personnes déjà citées plus haut',
      recorded: 'Déjà dans cette formation',
    },
  },
  help: {
    topic: {
      pastYears: {
        title: 'Reprendre les formations des années passées',
        steps: [
          'Préparez une liste avec une ligne par personne et par formation, ou partez du modèle.',
          'Dans [tabs.courses], appuyez sur [imports.participations.title], puis sur [imports.choose].',
          'Vérifiez [imports.pastCourses.title] et tranchez les lignes de [imports.reason.likely], pour ne compter personne deux fois.',
          'Pour corriger des jours de présence, annulez l’import dans [imports.past.title], puis importez la liste corrigée.',
        ],
      },
    },
  },
};
