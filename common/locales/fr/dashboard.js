export default {
  dashboard: {
    filtersSet: { one: '1 filtre actif', other: '%{count} filtres actifs' },
    students: { one: 'Apprenant', other: 'Apprenants' },
    teachers: { one: 'Formateur', other: 'Formateurs' },
    activeCourses: { one: 'Formation', other: 'Formations' },
    archived: { zero: 'Aucune archivée', one: '+ %{number} archivée', other: '+ %{number} archivées' },
    notBy: {
      cooperative: 'Sans filtre par coopérative',
      gender: 'Sans filtre par sexe',
      either: 'Sans filtre par coopérative ni par sexe',
    },
    bySpecialty: 'Apprenants par spécialité',
    people: { female: 'Femmes', male: 'Hommes' },
    report: 'Rapport de période',
    reportHint: 'Les personnes formées entre deux dates, avec ces filtres',
    start: {
      title: 'Préparer le registre',
      places: 'Lieux',
      placesHint: 'Les régions, départements, communes et villages où vous intervenez.',
      addPlaces: 'Ajouter des lieux',
      specialties: 'Spécialités',
      specialtiesHint:
        'Pêche continentale, pisciculture, transformation du poisson, gestion des coopératives et pêche responsable. Vous pourrez les modifier.',
      addFields: 'Ajouter les cinq domaines',
      student: 'Premier apprenant',
      askAdministrator: 'Demandez à un administrateur de les ajouter.',
      forViewer: 'Les chiffres s’afficheront ici dès les premiers apprenants enregistrés.',
    },
  },
};
