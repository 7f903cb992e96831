export default {
  backups: {
    nightly: 'Sauvegarde de nuit',
    last: 'Dernière sauvegarde %{when}',
    none: 'Pas encore de sauvegarde',
    noneMessage: 'Le serveur fera la première d’ici quelques minutes.',
    running: 'Sauvegarde en cours…',
    runningMessage: 'Chacun peut continuer à travailler.',
    off: 'Les sauvegardes de nuit sont désactivées',
    offMessage: 'La personne qui gère le serveur peut les activer avec le réglage SNAPSHOTS_KEPT.',
    failed: 'La sauvegarde a échoué %{when}',
    reason: {
      noRoom: 'Le disque du serveur est presque plein. Demandez à la personne qui le gère de libérer de la place.',
      unwritable:
        'Le serveur ne peut pas écrire dans ses dossiers. Demandez à la personne qui le gère de vérifier le disque et ses droits.',
      interrupted: 'Le serveur s’est arrêté avant la fin. Il réessaiera de lui-même.',
      unexpected: 'Le serveur a eu un problème. La personne qui le gère en trouvera le détail dans son journal.',
    },
    takeNow: 'Sauvegarder maintenant',
    lostFiles: 'Documents dont le fichier manque sur le serveur, et donc dans cette sauvegarde : %{total}',
    schedule: {
      one: 'Faite chaque nuit à 2 h, ou dès que le serveur est rallumé. La dernière est conservée dans ce dossier :',
      other:
        'Faite chaque nuit à 2 h, ou dès que le serveur est rallumé. Les %{count} dernières sont conservées dans ce dossier :',
    },
    kept: 'Sauvegardes sur le serveur',
    students: { one: '%{total} apprenant', other: '%{total} apprenants' },
    documents: { one: '%{total} document', other: '%{total} documents' },
    archive: 'Sauvegarde complète',
    archiveMessage:
      'Toutes les fiches et tous les documents en un seul fichier, au cas où le serveur lui-même serait perdu. Il contient des données personnelles et n’est pas chiffré : gardez-le sous clé, dans un autre bâtiment.',
    download: 'Télécharger la sauvegarde',
  },
  history: {
    action: { restore: 'Restauration' },
    entity: { backup: 'Sauvegarde' },
  },
};
