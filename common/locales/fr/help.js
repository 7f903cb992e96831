export default {
  help: {
    search: 'Que voulez-vous faire ?',
    forRole: 'Pour votre rôle : %{role}',
    open: 'Ouvrir : %{screen}',
    noMatchesHint: 'Essayez un seul mot, par exemple « langue » ou « rapport ».',
    group: { edit: 'Tenir le registre', read: 'Consulter et rendre compte', administer: 'Administrer Sanara' },
    topic: {
      register: {
        title: 'Enregistrer un apprenant',
        steps: [
          'Dans [tabs.students], appuyez sur [students.add] (le bouton + sur téléphone).',
          'Un nom, un sexe, un âge ou une année de naissance, un village et une spécialité suffisent.',
          'Si d’autres personnes attendent, appuyez sur [students.saveAndAdd] : le village et la spécialité restent remplis.',
          'Si le message [duplicates.warning] s’affiche, regardez cette fiche avant d’enregistrer.',
          'Si une personne a deux fiches, ouvrez-en une et appuyez sur [duplicates.flag].',
        ],
      },
      correctStudent: {
        title: 'Corriger ou supprimer une fiche',
        steps: [
          'Ouvrez la fiche et appuyez sur [actions.edit] (le crayon sur téléphone).',
          '[actions.delete] (la corbeille) efface aussi ses inscriptions, pointages et documents, après les avoir énumérés. C’est définitif.',
          '[students.history] montre qui a modifié la fiche, et ses anciennes valeurs.',
        ],
      },
      propose: {
        title: 'Utiliser un village ou une coopérative qui manque à la liste',
        steps: [
          'Dans le formulaire, ouvrez [field.village] ou [field.cooperative], puis appuyez sur [proposals.add.regions] ou [proposals.add.cooperatives].',
          'Tapez son nom. S’il apparaît sous une autre orthographe, choisissez-le.',
          'Sinon, indiquez le lieu et appuyez sur [actions.save]. Vous pouvez l’utiliser aussitôt, même hors ligne.',
        ],
      },
      import: {
        title: 'Importer une liste Excel',
        steps: [
          'Dans [tabs.students], appuyez sur [actions.import], puis sur [imports.choose].',
          'Vérifiez l’aperçu. Rien n’est enregistré avant votre confirmation.',
          'Dans [imports.toFix], ouvrez une ligne pour la corriger. Dans [imports.leftOut], ouvrez-en une pour la reprendre.',
          'Un import fait par erreur s’annule dans [imports.past.title].',
        ],
      },
      updateMany: {
        title: 'Mettre à jour plusieurs fiches à la fois',
        steps: [
          'Téléchargez la liste depuis [tabs.students] et modifiez-la dans Excel, sans toucher à la colonne [imports.field.recordId].',
          'Importez ce fichier. [imports.students.existing] montre chaque ancienne valeur à côté de la nouvelle.',
          'Choisissez [imports.choice.fill] ou [imports.choice.update], puis appuyez sur [imports.updateOnly].',
        ],
      },
      teachers: {
        title: 'Ajouter un formateur ou le rendre inactif',
        steps: [
          'Dans [tabs.teachers], appuyez sur [teachers.add]. Indiquez son rôle, ses spécialités et ses qualifications.',
          'Sur sa fiche, [teachers.history] donne chaque formation avec son évaluation.',
          'À son départ, appuyez sur [teachers.deactivate.male]. Seul un formateur sans formation peut être supprimé.',
        ],
      },
      course: {
        title: 'Créer une formation et y inscrire des apprenants',
        steps: [
          'Ajoutez d’abord les personnes qui l’animent, dans [tabs.teachers].',
          'Dans [tabs.courses], appuyez sur [courses.add].',
          'Ouvrez la formation, appuyez sur [courses.enroll.action] et cochez les noms.',
          'Pour une seule personne, vous pouvez aussi ouvrir sa fiche et appuyer sur [students.enroll].',
        ],
      },
      elsewhere: {
        title: 'Inscrire une personne d’un autre lieu',
        steps: [
          'Si votre compte est limité à certains lieux, vos listes ne montrent pas les personnes d’ailleurs.',
          'Dans la formation, appuyez sur [courses.enroll.action], puis sur [access.lookup.title]. Il faut une connexion.',
          'Saisissez son numéro national ou son téléphone en entier, appuyez sur [actions.search], puis sur [access.lookup.enroll].',
        ],
      },
      attendance: {
        title: 'Faire l’appel',
        steps: [
          'Dans [tabs.dashboard], appuyez sur la formation sous [attendance.today], ou ouvrez-la et appuyez sur [attendance.take]. Appuyez sur la date pour saisir un jour passé.',
          'Chacun est d’abord noté [mark.absent]. [attendance.allPresent] pointe toute la feuille d’un coup.',
          '[attendance.walkIn.action] ajoute une personne qui n’est pas sur la liste.',
          'Appuyez sur [actions.save]. Les pointages [mark.excused] ne comptent pas dans le taux de présence.',
        ],
      },
      correctRoll: {
        title: 'Corriger un appel ou désinscrire quelqu’un',
        steps: [
          'Dans la formation, ouvrez [courses.sessions] et appuyez sur le jour. Changez ses pointages, puis appuyez sur [actions.save].',
          'Si aucune séance n’a eu lieu ce jour-là, appuyez sur la corbeille à côté.',
          'Pour désinscrire quelqu’un, appuyez sur le bouton à côté de son nom, sous [tabs.students]. Ses pointages dans cette formation sont supprimés.',
        ],
      },
      offline: {
        title: 'Travailler sans réseau',
        steps: [
          'Avant de partir, ouvrez [tabs.settings], puis [settings.sync], et attendez le message [sync.field.ready].',
          'Hors ligne, vous pouvez ajouter des apprenants, des formateurs et des formations, inscrire, faire l’appel, saisir les notes et le public compté, et évaluer.',
          'Ce qui est marqué [sync.unsent] reste sur l’appareil, et part tout seul quand vous ouvrez Sanara avec une connexion.',
          'Si le réseau est faible, laissez Sanara ouvert. L’écran [sync.title] indique ce qui reste et la durée prévue, et une coupure ne fait rien perdre.',
          'Les visites, les kits et les photos peuvent aussi attendre sur l’appareil.',
          'Il faut une connexion pour les rapports, les téléchargements, l’archivage, les certificats, les imports et l’administration.',
          'Les séances d’une formation archivée, ou terminée depuis plus de six mois, peuvent aussi demander une connexion.',
        ],
      },
      review: {
        title: 'Régler une saisie qui n’a pas été acceptée',
        steps: [
          '[errors.updated_elsewhere] signifie que quelqu’un a modifié la même fiche avant vous.',
          'Votre saisie attend dans [review.title], avec son motif.',
          'Comparez les deux, puis appuyez sur [review.applyMine] ou sur [review.keepTheirs].',
          'Sur une feuille de présence, appuyez sur le pointage à garder à chaque ligne, puis sur [review.chooseRows].',
          'Si quelqu’un a déjà enregistré la personne, appuyez sur [review.sameRecord] : l’inscription et les pointages suivent.',
        ],
      },
      paper: {
        title: 'Préparer la feuille d’émargement et les engagements',
        steps: [
          'Tant que vous avez du réseau, ouvrez la formation et appuyez sur [paper.title].',
          'Choisissez la langue, puis appuyez sur [paper.signInSheet] ou sur [paper.undertakings].',
          'Une fois ces pages signées, photographiez-les avec [attachments.title] et [series.title].',
        ],
      },
      documents: {
        title: 'Joindre un engagement ou un certificat',
        steps: [
          'Dans une formation, [paper.title] donne les engagements prêts à signer.',
          'Ouvrez la fiche de l’apprenant. Sous [field.documents], appuyez sur [documents.attach], puis prenez une photo ou choisissez un fichier de 10 Mo au plus.',
          'Dans la formation, [downloads.documents] donne un seul fichier ZIP, avec la liste de ce qui manque.',
          'Dans l’application Android, après chaque téléchargement, choisissez [fileUse.open], [fileUse.save] ou [fileUse.share].',
        ],
      },
      closing: {
        title: 'Clore une formation : évaluations, certificats, archivage',
        steps: [
          'Ouvrez la formation et appuyez sur [courses.evaluation.action] pour noter chaque formateur de 1 à 5.',
          'Après la date de fin, ouvrez [results.title] et appuyez sur [certificates.issue].',
          'S’il y a peu d’appels et que [field.plannedSessions] est vide, Sanara demande d’abord combien de séances ont eu lieu.',
          'Terminez par [courses.archive.action]. Aucun certificat ne pourra plus être délivré, et seul un administrateur pourra rouvrir la formation.',
        ],
      },
      find: {
        title: 'Chercher des apprenants et exporter une liste',
        steps: [
          'Dans [tabs.students], saisissez une partie du nom, un numéro national ou un numéro de téléphone.',
          'Les filtres réduisent la liste par lieu, spécialité, formation ou sexe. Une barre du [tabs.dashboard] ouvre aussi ses apprenants.',
          '[actions.exportSpreadsheet] donne exactement les apprenants de la liste, dans un fichier Excel.',
        ],
      },
      dashboard: {
        title: 'Lire le tableau de bord',
        steps: [
          'Choisissez un lieu, de la région au village, ou bien une coopérative, une spécialité ou un sexe.',
          '[actions.clearFilters] ramène à tout le programme.',
          'Le [field.attendanceRate] est la part des présences parmi les présences et les absences. Les absences excusées ne comptent pas.',
        ],
      },
      report: {
        title: 'Préparer un rapport',
        steps: [
          'Dans le [tabs.dashboard], ouvrez [dashboard.report] et choisissez un trimestre, une année ou deux dates.',
          'Appuyez sur [reports.pdf] ou sur [reports.spreadsheet]. Quand un agent appuie sur [reports.keep], les chiffres envoyés restent dans [reports.kept].',
          'Pour une seule formation, ouvrez-la et appuyez sur [downloads.report].',
        ],
      },
      progress: {
        title: 'Imprimer le tableau d’un bailleur',
        steps: [
          'Ouvrez [dashboard.report] et appuyez, en haut, sur le nom du projet.',
          'Choisissez le trimestre. Chaque indicateur donne la période, le cumul de l’année et [projects.span.sinceStart], face à ses cibles.',
          'Appuyez sur [reports.pdf] ou sur [reports.spreadsheet]. N’additionnez jamais les trimestres : une personne venue à deux reprises ne compte qu’une fois dans l’année.',
        ],
      },
      proof: {
        title: 'Justifier un chiffre lors d’un audit',
        steps: [
          'Appuyez sur le chiffre. Les personnes comptées s’affichent avec leurs formations, leurs jours de présence et les pièces au dossier.',
          'Appuyez sur [proof.downloadEvidence] pour obtenir cette liste avec le rapport et les feuilles signées de chaque formation.',
          'Dans [reports.kept], chaque rapport indique [proof.differences]. Appuyez sur un total pour voir quelles fiches diffèrent, et pourquoi.',
        ],
      },
      verify: {
        title: 'Vérifier ou réimprimer un certificat',
        steps: [
          'Scannez son code QR avec n’importe quel téléphone. La page indique s’il est valide, sans demander de compte.',
          'S’il est égaré, ouvrez la formation, puis [results.title]. Appuyez sur le nom de la personne, puis sur [certificates.print].',
        ],
      },
      account: {
        title: 'Changer de langue ou de mot de passe',
        steps: [
          'Dans [tabs.settings], ouvrez [field.language] ou [password.change].',
          'Si vous ne pouvez plus vous connecter, appuyez sur [recovery.title] ou demandez un mot de passe temporaire à un administrateur.',
          'Sur l’ordinateur de quelqu’un d’autre, cochez [signIn.shared] en vous connectant.',
        ],
      },
      lock: {
        title: 'Déverrouiller l’application ou choisir un code PIN',
        steps: [
          'Sanara se verrouille en votre absence. Saisissez votre mot de passe et appuyez sur [lock.unlock] : même sans réseau, vous retrouvez votre écran.',
          'Pour aller plus vite, ouvrez [lock.settings.title] et appuyez sur [lock.settings.choosePin]. Cinq erreurs le suppriment.',
          'Si vous avez oublié les deux, demandez un mot de passe temporaire à un administrateur et saisissez-le avec du réseau. Vos saisies non envoyées sont conservées.',
        ],
      },
      lists: {
        title: 'Préparer les lieux et les spécialités',
        steps: [
          'Dans [tabs.settings], ouvrez [settings.regions]. Ajoutez une région, puis ouvrez-la pour ajouter ses départements, communes et villages.',
          '[settings.importPlaces] les ajoute tous à partir d’un tableur.',
          '[field.specialties], [field.subjects] et [settings.cooperatives] sont juste à côté. Un élément utilisé peut être renommé, mais pas supprimé.',
        ],
      },
      proposals: {
        title: 'Confirmer ou fusionner des villages et des coopératives',
        steps: [
          'Quand il y a des propositions, [tabs.settings] affiche [proposals.open].',
          'Pour un nouveau nom, appuyez sur [proposals.confirm], après [actions.rename] s’il est mal écrit.',
          'S’il figure déjà dans la liste, appuyez sur [proposals.merge] et choisissez celui à garder. Ses fiches y passent, tout comme les saisies encore sur un téléphone.',
          'Tout village ou coopérative peut être fusionné depuis sa ligne, dans [settings.regions] ou [settings.cooperatives].',
        ],
      },
      projects: {
        title: 'Créer un projet et fixer ses cibles',
        steps: [
          'Dans [tabs.settings], ouvrez [projects.title] et appuyez sur [projects.add].',
          'Appuyez sur [projects.courses.title] et cochez les formations passées. Pour une nouvelle formation, le projet se choisit dans son formulaire.',
          'Appuyez sur [projects.addUsual], ou sur [projects.addIndicator] pour choisir un chiffre et des filtres.',
          'Appuyez sur le crayon d’un indicateur pour lui donner une cible par année et une cible finale.',
        ],
      },
      users: {
        title: 'Ajouter un utilisateur ou remplacer son mot de passe',
        steps: [
          'Dans [users.title], appuyez sur [users.add], choisissez un rôle et transmettez le mot de passe temporaire.',
          'Pour un mot de passe oublié, ouvrez le compte et appuyez sur [users.setTemporary].',
          'Quand une personne s’en va, appuyez sur [users.deactivate]. Ses saisies restent.',
        ],
      },
      access: {
        title: 'Limiter ce que voit un utilisateur',
        steps: [
          'Dans [users.title], ouvrez l’utilisateur. Sous [field.regionIds], appuyez sur [access.somePlaces] et indiquez chaque lieu.',
          'Pour un ministère ou un bailleur, choisissez le rôle [role.viewer] et cochez [field.figuresOnly].',
          'À la synchronisation suivante, son appareil efface ce qu’il ne doit plus voir.',
        ],
      },
      lostPhone: {
        title: 'Déconnecter un téléphone perdu',
        steps: [
          'Dans [devices.title], appuyez sur le bouton rouge de ce téléphone, puis sur [devices.revoke].',
          'Il perd l’accès aussitôt, et efface sa copie du registre, ou la rend illisible, à son prochain contact.',
          'Pour que tous les appareils se verrouillent plus tôt, ouvrez [lock.settings.title] et changez [lock.settings.after].',
        ],
      },
      questions: {
        title: 'Poser les questions propres au programme',
        steps: [
          'Dans [questions.title], appuyez sur + à côté d’une question courante, ou sur [questions.add].',
          'Cochez [field.sensitive] pour ce que les superviseurs ne doivent pas savoir d’une personne. Ils n’auront que des totaux.',
          'Retirer une question ou un choix conserve les réponses déjà données.',
        ],
      },
      answers: {
        title: 'Saisir et exploiter les réponses',
        steps: [
          'Dans une fiche ou une visite, appuyez sur [questions.more]. Laissez [questions.notAsked] pour ce que vous n’avez pas demandé.',
          'Pour lister les personnes qui ont donné une réponse, appuyez sur [field.answers] au-dessus de la liste. Le rapport a le même filtre, et un graphique par question.',
          'Pour reprendre une enquête, importez son fichier avec le nom de chaque question en titre de colonne.',
        ],
      },
      duplicates: {
        title: 'Fusionner deux fiches d’une même personne',
        steps: [
          'Dans [tabs.settings], ouvrez [settings.duplicates], puis une paire.',
          'Choisissez quoi garder là où elles diffèrent, puis appuyez sur [duplicates.merge]. C’est définitif.',
          'Pour des homonymes, appuyez sur [duplicates.dismiss]. Pour revenir sur ce choix, ouvrez la paire dans [duplicates.setAside].',
          'Pour une paire absente de la liste, ouvrez l’une des fiches et appuyez sur [duplicates.mergeWith].',
        ],
      },
      scores: {
        title: 'Saisir les notes des tests ou le public compté',
        steps: [
          'Ouvrez la formation, puis [results.title] et [scores.title].',
          'Saisissez chaque note, de 0 à 100, sous [scores.scoreBefore] et [scores.scoreAfter], puis appuyez sur [actions.save].',
          'Pour le public d’une sensibilisation, appuyez sur [headCount.title] dans la formation.',
        ],
      },
      revoke: {
        title: 'Révoquer un certificat ou rouvrir une formation archivée',
        steps: [
          'Ouvrez la formation, puis [results.title], et appuyez sur le nom de la personne.',
          'Si son nom est mal écrit, corrigez d’abord sa fiche, puis appuyez sur [certificates.replace]. [certificates.revoke] retire le certificat définitivement.',
          'Pour modifier une formation archivée, ouvrez-la sous [courses.shelf.archived] et appuyez sur [courses.archive.undo].',
        ],
      },
      history: {
        title: 'Voir qui a modifié quoi',
        steps: [
          'Dans [tabs.settings], ouvrez [settings.history].',
          'Filtrez la liste par utilisateur ou par dates. Chaque modification montre les valeurs avant et après.',
        ],
      },
      wording: {
        title: 'Changer le logo, le signataire ou le seuil de présence',
        steps: [
          'Dans [tabs.settings], ouvrez [settings.certificates].',
          'Renseignez [certificateSettings.publicUrl] avant toute impression : les codes QR la conservent.',
          'La même page contient [certificateSettings.counting] et [certificateSettings.undertaking].',
        ],
      },
      organisation: {
        title: 'Régler le nom de l’organisation, le fuseau horaire et l’e-mail',
        steps: [
          'Dans [tabs.settings], ouvrez [organisation.title] pour le nom et le fuseau horaire.',
          'Pour que chacun puisse recevoir un code de récupération, remplissez [mailSettings.title], puis appuyez sur [mailSettings.test].',
        ],
      },
      backups: {
        title: 'Sauvegarder le registre',
        steps: [
          'Dans [settings.backups], appuyez une fois sur [recoveryKey.off.action]. Imprimez la clé et rangez-la en lieu sûr : sur un autre serveur, elle seule ouvre une sauvegarde.',
          'La même page indique si la copie de la nuit a été faite.',
          'Appuyez régulièrement sur [backups.download], et gardez le fichier dans un autre bâtiment, à l’écart de la clé.',
          'Pour restaurer, remettez le fichier et la clé à la personne qui gère le serveur. La page imprimée de la clé donne la marche à suivre.',
        ],
      },
    },
  },
};
