export default {
  access: {
    everywhere: 'Partout',
    somePlaces: 'Certains lieux',
    whereHint: 'Ce compte voit les formations qui s’y tiennent et les personnes qui y vivent ou s’y forment.',
    addPlace: 'Ajouter un lieu',
    deletedPlace: 'Lieu supprimé',
    figuresOnlyHint: 'Tableau de bord, formations et rapports, sans nom, numéro national ni téléphone d’apprenant',
    figuresOf: 'Chiffres de vos lieux seulement : %{places}',
    heldElsewhere: 'Tenue ailleurs',
    lookup: {
      title: 'Personne d’ailleurs',
      intro:
        'Hors de vos lieux, une personne ne se trouve que par un numéro complet. Chaque recherche est notée dans l’historique.',
      by: 'Rechercher par',
      nobody: 'Personne n’a ce numéro. Vérifiez chaque chiffre, ou enregistrez un nouvel apprenant.',
      enroll: 'Inscrire',
    },
    holder: {
      title: 'Est-ce la même personne ?',
      message:
        'Ce numéro national appartient à %{name}, de %{place}. Si vous confirmez, ce qui attend ici rejoint sa fiche, dont les informations restent inchangées.',
    },
  },
  field: {
    regionIds: 'Lieux de travail',
    figuresOnly: 'Chiffres seulement',
  },
  errors: {
    workplace_required: 'Choisissez ses lieux, ou Partout',
  },
};
