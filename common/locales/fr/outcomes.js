export default {
  visitOutcome: {
    interviewed: 'Entretien fait',
    notFound: 'Introuvable',
    moved: 'A déménagé',
    died: 'Décès',
    refused: 'Refus',
  },
  field: {
    visitDate: 'Date de la visite',
    outcome: 'Résultat',
    applying: 'Applique ses acquis',
    note: 'Note',
    item: 'Article',
    quantity: 'Quantité',
    handedOn: 'Date de la remise',
    nthTime: 'Numéro de la remise',
    followUpEnabled: 'Suivre les personnes qui achèvent un cours',
    followUpDays: 'Jours entre la fin du cours et la visite',
  },
  errors: {
    missing_items: 'Cet article n’est plus dans le registre',
    quantity_range: 'Saisissez un nombre entier de 1 à 1 000 000',
    days_range: 'Saisissez un nombre de jours de 1 à 1 825',
    date_in_future: 'Cette date n’est pas encore arrivée',
    visit_before_course: 'Une visite ne peut pas précéder son cours',
    subject_not_taught: 'Choisissez parmi les matières de ce cours',
    has_outcomes:
      'Des visites ou des kits sont enregistrés pour ce cours. Supprimez-les d’abord, sur la fiche de chaque personne concernée.',
  },
  history: {
    entity: {
      items: 'Article de kit',
      followUps: 'Visite de suivi',
      handovers: 'Remise de kit',
    },
  },
  sync: {
    kind: {
      createFollowUp: 'Visite de suivi',
      updateFollowUp: 'Visite modifiée',
      deleteFollowUp: 'Visite supprimée',
      createHandover: 'Remise de kit',
      updateHandover: 'Remise modifiée',
      deleteHandover: 'Remise supprimée',
    },
  },
};
