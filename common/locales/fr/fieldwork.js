export default {
  today: {
    due: 'Appel à faire',
    start: 'Démarrer une séance',
    step: '%{step} sur %{steps}',
    label: {
      village: 'Village',
      specialty: 'Spécialité',
      kind: 'Type',
      teacher: 'Formateur',
      assistant: 'Assistant',
      project: 'Projet',
    },
    addPerson: 'Ajouter une personne',
    filledIn: 'Une formation d’un jour sera créée, le %{date}, avec %{capacity} places. Vous pourrez la modifier.',
    confirm: 'Démarrer et faire l’appel',
  },
  runAgain: {
    title: 'Reconduire cette formation',
    hint: 'La nouvelle formation reprend les informations et les formateurs actifs de celle-ci, sans ses inscrits.',
  },
  grid: {
    title: 'Grille de présence',
    keys: 'Tapez 1 pour %{present}, 2 pour %{absent} ou 3 pour %{excused}. Les flèches déplacent le curseur et Suppr annule un pointage non enregistré. Laissez vides les jours sans séance.',
    earlier: 'Jours précédents',
    later: 'Jours suivants',
    previousNames: 'Noms précédents',
    nextNames: 'Noms suivants',
  },
  courses: { enroll: { raise: 'Passer à %{capacity} places' } },
  places: { findVillage: 'Rechercher un village' },
  students: { enroll: 'Inscrire à une formation' },
  help: {
    topic: {
      unplanned: {
        title: 'Tenir une séance imprévue',
        steps: [
          'Dans [tabs.dashboard], appuyez sur [today.start]. Aucune connexion n’est nécessaire.',
          'Choisissez le village, la spécialité, le type et le formateur, puis appuyez sur [today.confirm].',
          'Appuyez sur [attendance.walkIn.action], puis sur [attendance.walkIn.register]. [students.saveAndAdd] note chaque personne présente et ouvre la fiche suivante.',
          'Quand il n’y a plus de place, le message [errors.course_full] en propose dix de plus.',
          'De retour sur la feuille d’appel, appuyez sur [actions.save].',
        ],
      },
      runAgain: {
        title: 'Refaire une formation dans un autre village',
        steps: [
          'Ouvrez la formation précédente, même archivée, et appuyez sur [runAgain.title].',
          'Choisissez le village et la date de début. La date de fin suit, et vous pouvez la changer.',
        ],
      },
      grid: {
        title: 'Saisir un registre papier',
        steps: [
          'Sur un ordinateur, ouvrez la formation et appuyez sur [grid.title].',
          'Tapez 1 pour [mark.present], 2 pour [mark.absent] ou 3 pour [mark.excused]. Le curseur descend la colonne, puis passe au jour suivant.',
          'Vous pouvez aussi ne taper que les exceptions, puis appuyer sur [attendance.restPresent].',
          'Appuyez sur [actions.save]. Un jour laissé vide ne compte pas comme une séance.',
        ],
      },
    },
  },
  helpSearch: {
    also: {
      unplanned: 'rapide improvisée tournée arrivant',
      runAgain: 'copier répéter',
      grid: 'clavier tableau jours',
    },
  },
};
