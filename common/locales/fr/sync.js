export default {
  errors: {
    cancelled: 'Opération annulée',
    device_storage:
      'Rien n’a été enregistré : la mémoire de cet appareil est pleine. Libérez de l’espace, puis réessayez.',
    date_unconfirmed: 'L’horloge de cet appareil était déréglée. Confirmez la date de la séance dans « À vérifier ».',
    not_in_backup: 'Le serveur a été restauré depuis une sauvegarde',
  },
  sync: {
    title: 'Synchronisation',
    now: 'Synchroniser',
    done: 'Synchronisation terminée',
    last: 'Dernière synchronisation',
    never: 'Pas encore',
    failed: 'La dernière synchronisation n’a pas abouti. Sanara continue d’essayer.',
    wrongClock:
      'L’horloge de cet appareil est déréglée. Sanara suit l’heure du serveur, mais réglez-la avant de partir.',
    offline: 'Hors ligne',
    partial: 'registre incomplet sur cet appareil',
    useOtherTab: 'utilisez le premier onglet Sanara ouvert',
    unsent: 'Non envoyé',
    waiting: { one: '%{count} saisie à envoyer', other: '%{count} saisies à envoyer' },
    toReview: { one: '%{count} à vérifier', other: '%{count} à vérifier' },
    marks: { one: '%{count} pointage', other: '%{count} pointages' },
    badge: {
      online: 'En ligne',
      offline: 'Sans réseau',
      upToDate: 'À jour',
      downloading: 'Réception %{percent} %',
      sending: 'Envoi',
      notSynced: 'Pas à jour',
      toReview: 'À vérifier',
    },
    kind: {
      createStudent: 'Nouvelle fiche',
      updateStudent: 'Fiche modifiée',
      deleteStudent: 'Fiche supprimée',
      enrollStudents: 'Inscription',
      saveAttendance: 'Présences',
      saveEvaluation: 'Évaluation',
      deleteEvaluation: 'Évaluation supprimée',
      unenrollStudent: 'Désinscription',
      deleteSession: 'Séance supprimée',
      saveScores: 'Notes des tests',
      saveHeadCount: 'Public compté',
      createCourse: 'Nouvelle formation',
      updateCourse: 'Formation modifiée',
      deleteCourse: 'Formation supprimée',
      createTeacher: 'Nouvelle fiche de formateur',
      updateTeacher: 'Fiche de formateur modifiée',
      deleteTeacher: 'Fiche de formateur supprimée',
      proposeVillage: 'Village proposé',
      proposeCooperative: 'Coopérative proposée',
    },
    progress: {
      sending: 'Envoi de vos modifications',
      catchingUp: 'Mise à jour du registre : %{percent} %',
      starting: 'En attente des premières données',
      changesLeft: 'Modifications restantes : %{number}',
      recordsLeft: 'Éléments restants : %{number}',
      timeLeft: 'Temps restant : %{time}',
      underAMinute: 'moins d’une minute',
      minutes: { one: 'environ une minute', other: 'environ %{count} minutes' },
    },
    field: {
      ready: 'Prêt pour le terrain',
      readyMessage:
        'Tout le registre est sur cet appareil. Sans réseau, vous pouvez le consulter, enregistrer des apprenants, créer et mener des formations, et proposer un village manquant.',
      notReady: 'Ne fonctionne qu’avec une connexion',
      almost: 'Presque prêt',
      installing:
        'Gardez la connexion pendant que le navigateur enregistre l’application, pour qu’elle se rouvre sans réseau.',
      downloading: 'Téléchargement du registre : %{percent} %',
      keepWorking:
        'Vous pouvez travailler en attendant. Laissez-le se terminer avant de partir là où il n’y a pas de réseau.',
      resumes:
        'Le téléchargement reprendra ici au retour de la connexion. D’ici là, les listes et les totaux sont incomplets.',
      mayBeCleared:
        'Ce navigateur peut effacer les données de Sanara s’il manque d’espace. Pour l’éviter, installez Sanara depuis son menu.',
      full: 'Le stockage de cet appareil est plein',
      freeSpace:
        'Ce qui est déjà enregistré ici peut encore être envoyé, mais la place risque de manquer pour la suite. Supprimez des vidéos, des photos ou des applications avant de partir.',
      outdated: 'Sanara doit être mis à jour',
      installUpdate:
        'Le serveur a une version plus récente. Demandez-la à votre administrateur et installez-la par-dessus celle-ci, sans désinstaller.',
      reopenToUpdate:
        'Le serveur a une version plus récente. Gardez la connexion pendant son téléchargement, puis fermez Sanara et rouvrez-le.',
      notInstalled: 'Installez Sanara avant de partir',
      addToHomeScreen:
        'Ce navigateur efface les données de Sanara après sept jours sans visite. Appuyez sur « Partager », puis « Sur l’écran d’accueil » (sur Mac, « Ajouter au Dock »), et connectez-vous dans l’application.',
      syncThenInstall:
        'Ce navigateur efface les données de Sanara après sept jours sans visite. Synchronisez d’abord, installez ensuite : les modifications en attente dans cet onglet ne passent pas dans l’application installée.',
      whyInstall:
        'Installez Sanara pour l’ouvrir depuis l’écran d’accueil et pour que le navigateur conserve ses données.',
      install: 'Installer',
      sharedComputer: 'Vous utilisez un ordinateur partagé : rien n’y est conservé.',
      otherTab: 'Un autre onglet Sanara détient la copie hors ligne. Fermez-le pour utiliser la copie ici.',
      figuresOnly: 'Votre compte ne voit que les chiffres : rien n’est conservé sur cet appareil.',
      plainHttp:
        'Un navigateur ne conserve le registre qu’à une adresse https. Demandez-en une à votre administrateur.',
      unavailable:
        'Sanara n’a pas pu ouvrir son stockage sur cet appareil. Quittez la navigation privée ou libérez de l’espace, puis rouvrez l’application.',
    },
    signOut: {
      title: 'Se déconnecter ?',
      unsent: {
        one: '%{count} saisie n’est pas arrivée au serveur. Elle attend sur cet appareil que vous vous y reconnectiez.',
        other:
          '%{count} saisies ne sont pas arrivées au serveur. Elles attendent sur cet appareil que vous vous y reconnectiez.',
      },
      offline: 'Le registre sera retiré de cet appareil, et il vous faudra du réseau pour vous reconnecter.',
      confirm: 'Se déconnecter',
    },
  },
  review: {
    title: 'À vérifier',
    intro: 'Le serveur n’a pas pris ces saisies. Elles restent sur cet appareil jusqu’à votre décision.',
    empty: 'Rien à vérifier',
    emptyMessage: 'Si le serveur ne peut pas prendre une de vos saisies, elle attend ici avec son motif.',
    differs: 'Différence',
    mine: 'Ma saisie',
    theirs: 'Sur le serveur',
    same: 'Le serveur a déjà les mêmes valeurs.',
    waitingWithIt: 'Également en attente',
    correctIt: 'Corrigez la fiche pour l’envoyer.',
    whichDay: 'Cette saisie est datée du %{date}. Quel jour cela a-t-il eu lieu ?',
    lacksRecord: 'La fiche dont dépend cette saisie a été supprimée : celle-ci ne peut plus être enregistrée.',
    goesByItself: 'L’envoi se fera tout seul une fois la cause corrigée.',
    applyMine: 'Appliquer ma saisie',
    keepTheirs: 'Garder celle du serveur',
    fix: 'Corriger',
    sendAgain: 'Renvoyer',
    deleteAnyway: 'Supprimer quand même',
    sameRecord: 'C’est la même personne',
    lookUpHolder: 'Voir qui a ce numéro',
    chooseRows: 'Confirmer mes choix',
    rowByRow: 'Pour décider ligne par ligne, appuyez sur la valeur à garder.',
    createAgain: 'Recréer la fiche',
    changeDate: 'Confirmer la date',
    sent: 'Envoyé',
    queued: 'Enregistré sur cet appareil, pour la prochaine synchronisation',
    discard: {
      title: 'Abandonner votre saisie ?',
      message: {
        one: 'Cette saisie ne sera jamais envoyée. C’est définitif.',
        other: 'Ces %{count} saisies ne seront jamais envoyées. C’est définitif.',
      },
    },
    attached: {
      present: 'Présences : %{count}',
      absent: 'Absences : %{count}',
      excused: 'Absences excusées : %{count}',
      scores: 'Notes de test : %{count}',
      attachments: 'Pièces jointes : %{count}',
      crowd: 'Personnes comptées : %{count}',
    },
    elsewhere: {
      count: { one: '%{count} saisie attend sur cet appareil', other: '%{count} saisies attendent sur cet appareil' },
      signedOut: 'Le travail non envoyé partira quand son auteur se reconnectera ici.',
      otherTab: 'Pour envoyer ou vérifier vos saisies, allez au premier onglet Sanara ouvert, ou fermez-le.',
      sharedComputer:
        'Pour envoyer ou vérifier vos saisies, déconnectez-vous, puis reconnectez-vous sans cocher « Cet ordinateur est partagé ».',
    },
    why: {
      updated_elsewhere: {
        message:
          'Une autre modification est arrivée avant la vôtre. Elle est conservée, sauf si vous appliquez votre saisie.',
      },
      edited_before_deletion: {
        message: 'Une modification est arrivée avant votre suppression : rien n’a été supprimé.',
      },
      course_full: {
        message:
          'La dernière place a été prise entre-temps. Ajoutez une place ou libérez-en une, et l’envoi se fera tout seul.',
      },
      course_archived: {
        message: 'Demandez à un administrateur de désarchiver la formation. L’envoi se fera alors tout seul.',
      },
      forbidden: {
        message:
          'Vous ne pouvez plus que consulter le registre. Si un administrateur vous rend le droit de saisie, l’envoi se fera tout seul.',
      },
      not_enrolled: { message: 'Réinscrivez cette personne pour garder votre saisie.', remedy: 'Réinscrire' },
      not_in_backup: { message: 'Votre envoi est postérieur à la sauvegarde : le serveur ne l’a plus.' },
      server_error: {
        title: 'Le serveur n’arrive pas à enregistrer cette saisie',
        message:
          'Vos autres saisies partent sans elle, et Sanara réessaie de temps en temps. Si elle reste ici, prévenez votre administrateur.',
      },
      out_of_sight: {
        title: 'Cette fiche ne relève plus des lieux où vous travaillez',
        message:
          'Elle a changé de lieu ou a été supprimée. Si elle revient, l’envoi se fera tout seul. Sinon, transmettez la modification à un administrateur, puis abandonnez-la ici.',
      },
      students_deleted: {
        title: 'Cette personne n’est pas dans le registre',
        message:
          'Sa fiche a été supprimée avant l’arrivée de votre saisie, qui ne peut pas être enregistrée sans elle. Si c’est une erreur, recréez la fiche et refaites la saisie. Abandonnez ensuite celle-ci.',
      },
      edited_after_deletion: {
        title: 'Cette fiche n’est plus dans le registre',
        message: 'Elle a été supprimée avant l’arrivée de votre saisie. Recréez-la pour garder ce que vous avez saisi.',
      },
      courses_deleted: {
        title: 'Cette formation n’est pas dans le registre',
        message: 'Elle a été supprimée avant l’arrivée de votre saisie, qui ne peut donc plus être enregistrée.',
      },
      date_unconfirmed: { title: 'L’horloge de cet appareil était déréglée' },
      attached_since: {
        title: 'Suppression suspendue',
        message: 'Depuis votre dernière consultation, quelqu’un a ajouté :',
      },
      national_id_taken: {
        ifTwin: 'Si c’est la même personne, ce qui attend ici rejoindra sa fiche. Sinon, corrigez le numéro.',
      },
    },
  },
};
