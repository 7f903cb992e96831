export default {
  duplicates: {
    title: 'Doublons possibles',
    warning: 'Cette personne est peut-être déjà au registre',
    pickThis: 'Utiliser cette fiche',
    openRecord: 'Ouvrir la fiche',
    likelyRows: 'Peut-être déjà au registre : %{number}',
    likelyRowsNote: 'Ces lignes seront tout de même ajoutées. Un administrateur pourra fusionner deux fiches ensuite.',
    resembles: 'Ressemble à %{name}',
    none: 'Aucun doublon repéré',
    method:
      'Deux fiches figurent ici quand leurs noms se ressemblent et qu’elles partagent un village, un téléphone ou une date de naissance.',
    pairs: {
      one: '%{count} paire',
      other: '%{count} paires',
    },
    compare: 'Comparer deux fiches',
    choose: 'Là où les deux diffèrent, choisissez quoi garder. Tout le reste est conservé des deux fiches.',
    side: {
      kept: 'Première fiche',
      other: 'Seconde fiche',
    },
    dismiss: 'Deux personnes',
    dismissed: 'Cette paire ne sera plus proposée',
    merge: 'Fusionner',
    confirmMerge: 'Fusionner ces deux fiches ?',
    mergeMessage:
      'Elles n’en formeront plus qu’une, avec les formations, présences et certificats des deux. Toute valeur ou tout document non choisi sera supprimé. Cette action est définitive.',
    merged: 'Les deux fiches n’en font plus qu’une',
  },
  errors: {
    merge_undecided: 'Choisissez quoi garder partout où les deux fiches diffèrent',
  },
  history: {
    entity: {
      dismissedPairs: 'Deux fiches reconnues distinctes',
    },
  },
};
