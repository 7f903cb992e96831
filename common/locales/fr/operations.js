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
      keyDamaged:
        'La copie de la clé de récupération sur le serveur est endommagée. Remettez la clé imprimée à la personne qui le gère.',
      interrupted: 'Le serveur s’est arrêté avant la fin. Il réessaiera de lui-même.',
      unexpected: 'Le serveur a eu un problème. La personne qui le gère en trouvera le détail dans son journal.',
    },
    takeNow: 'Sauvegarder maintenant',
    lostFiles: 'Documents dont le fichier manque sur le serveur, et donc dans cette sauvegarde : %{total}',
    damagedFiles: 'Documents dont le fichier est endommagé sur le serveur, à joindre de nouveau : %{total}',
    plain: 'non chiffrée',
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
      'Toutes les fiches et tous les documents en un seul fichier chiffré, au cas où le serveur lui-même serait perdu. Gardez-le dans un autre bâtiment, à l’écart de la clé de récupération.',
    download: 'Télécharger la sauvegarde',
  },
  recoveryKey: {
    title: 'Clé de récupération',
    stepHint:
      'Imprimez-la et rangez-la en lieu sûr. Les sauvegardes seront chiffrées : égarées, elles n’exposeront personne.',
    off: {
      title: 'Les sauvegardes ne sont pas encore chiffrées',
      message:
        'Imprimez la clé et rangez-la en lieu sûr. Les sauvegardes seront alors chiffrées, et vous pourrez en télécharger une.',
      action: 'Préparer la clé',
    },
    on: {
      title: 'Les sauvegardes sont chiffrées',
      message: 'Hors de ce serveur, seule la clé de récupération les ouvre.',
      action: 'Afficher la clé',
    },
    password: 'Votre mot de passe',
    passwordHint: 'La clé ouvre toutes les sauvegardes : Sanara vérifie que c’est bien vous.',
    advice:
      'Si le serveur est perdu, personne ne pourra ouvrir une sauvegarde sans cette clé. Imprimez-la, rangez-la à l’écart des sauvegardes, puis supprimez la page téléchargée.',
    print: 'Page à imprimer',
    stored: 'La clé est rangée en lieu sûr',
    encrypt: 'Chiffrer les sauvegardes',
    done: 'Le chiffrement est activé',
    page: {
      intro:
        'Les sauvegardes de ce registre sont chiffrées. Si son serveur est perdu, seule cette clé les ouvre. Personne ne peut la refaire.',
      keepTitle: 'La conserver',
      keep: 'Rangez cette page en lieu sûr, à l’écart des sauvegardes, et gardez-en une copie dans un autre bâtiment. Quiconque détient à la fois la clé et une sauvegarde peut lire tout le registre. Supprimez ce fichier une fois imprimé.',
      restoreTitle: 'Restaurer sur un nouveau serveur',
      restore:
        'Lancez cette commande avec le nom de votre sauvegarde, puis saisissez les quatre lignes à la suite. Les espaces et les majuscules sont sans importance.',
      decryptTitle: 'Ouvrir une sauvegarde sans Sanara',
      decrypt:
        'Enregistrez la clé dans un fichier nommé key.txt, sur une seule ligne, en majuscules et sans espaces. Lancez ensuite l’outil libre age.',
    },
  },
  documentArchive: { fileDamaged: '%{document} (son fichier est endommagé sur le serveur)' },
  errors: {
    file_damaged: 'Le fichier de ce document est endommagé sur le serveur. Joignez-le de nouveau.',
    data_missing:
      'Le serveur a perdu son dossier de données et ne peut rien enregistrer. Prévenez la personne qui le gère.',
    recovery_key_changed:
      'Ce n’est pas la clé de récupération du serveur. Fermez cette fenêtre, puis affichez de nouveau la clé.',
  },
  history: {
    action: { show: 'Affichage', store: 'Mise en lieu sûr', restore: 'Restauration' },
    entity: { recoveryKey: 'Clé de récupération', backup: 'Sauvegarde' },
  },
};
