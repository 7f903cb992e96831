export default {
  files: {
    keep: 'Garder pour un envoi ultérieur',
    canKeep: 'Vous pouvez quand même prendre une photo ou choisir un fichier, et l’envoyer plus tard.',
    kept: 'Fichier gardé sur cet appareil. Il partira dès qu’il y aura du réseau.',
    held: 'Le fichier est gardé dans « À vérifier »',
    waiting: 'En attente d’envoi',
    waitsHere: 'Ce fichier n’est que sur cet appareil tant qu’il n’est pas envoyé.',
    enlarge: 'Agrandir',
    fit: 'Voir toute l’image',
    stillSending: 'Les fiches sont à jour. L’envoi des fichiers continue.',
    remove: {
      label: 'Retirer le fichier',
      title: 'Retirer ce fichier ?',
      message: 'Il ne sera jamais envoyé. Cette action est définitive.',
      done: 'Fichier retiré',
    },
    discard: {
      title: 'Abandonner ce fichier ?',
      message: 'Il n’a été ni envoyé ni gardé.',
    },
    view: {
      mine: 'Voir mon fichier',
      theirs: 'Voir le fichier du serveur',
    },
    room: {
      short: 'L’espace commence à manquer',
      left: 'Photos que cet appareil peut encore garder : environ %{number}',
      none: 'Impossible d’y garder d’autres photos. Supprimez d’abord des vidéos ou des applications.',
    },
  },
  series: {
    title: 'Photographier les engagements',
    next: 'Engagement suivant',
    tally: 'Avec un engagement : %{done} sur %{total}',
    skip: 'Passer',
    last: 'Photo enregistrée. Appuyez pour la voir.',
    retake: 'Reprendre la photo',
    others: 'Autres engagements manquants',
    ended: 'C’était le dernier nom',
    complete: 'Tout le monde a son engagement',
  },
  attachments: {
    title: 'Pièces jointes',
    add: 'Ajouter une pièce',
    empty: 'Aucune pièce jointe',
    emptyMessage: 'Ajoutez la feuille signée de chaque séance, des photos et les autres pièces de cette formation.',
    ofSession: 'Séance du %{date}',
    addedOn: 'Ajoutée le %{date}',
    saved: 'Pièce enregistrée',
    delete: {
      label: 'Supprimer la pièce',
      title: 'Supprimer cette pièce ?',
      done: 'Pièce supprimée',
    },
  },
  courses: {
    remove: {
      attachments: {
        one: '%{count} pièce jointe',
        other: '%{count} pièces jointes',
      },
    },
  },
  sync: {
    kind: {
      deleteDocument: 'Document supprimé',
      deleteAttachment: 'Pièce supprimée',
    },
  },
  review: {
    why: {
      file_cut: {
        message: 'Abandonnez-le ici, puis joignez une copie complète.',
      },
      wrong_document_type: {
        message: 'Abandonnez-le ici, puis joignez plutôt une photo ou un PDF.',
      },
    },
  },
  help: {
    topic: {
      photograph: {
        title: 'Photographier les engagements signés',
        steps: [
          'Dans la formation, appuyez sur [series.title]. Le nom du premier apprenant sans engagement s’affiche.',
          'Appuyez sur [documents.source.camera] et cadrez la page de près, bien éclairée. Le nom suivant s’affiche tout seul.',
          'Si les feuilles sont dans un autre ordre, appuyez sur un nom de la liste. [series.skip] laisse quelqu’un de côté.',
          'Pour un seul document, sans réseau, appuyez sur [files.keep]. Ouvrez un fichier en attente pour le vérifier ou le retirer.',
          'Les photos partent toutes seules quand Sanara est ouvert et qu’il y a du réseau. Une photo refusée par le serveur attend dans [review.title].',
        ],
      },
      attachments: {
        title: 'Joindre une feuille signée ou des photos à une formation',
        steps: [
          'Dans la formation, appuyez sur [attachments.title], puis sur [attachments.add].',
          'Choisissez le type de pièce. Pour une [attachmentKind.signedSheet], vérifiez la [field.sessionDate].',
          'Prenez une photo ou choisissez un fichier, une fois par page. Sans réseau, appuyez sur [files.keep].',
          'Ajoutez-les avant d’archiver : les pièces d’une formation archivée ne peuvent plus qu’être consultées.',
        ],
      },
    },
  },
};
