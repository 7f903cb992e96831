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
    followUpEnabled: 'Suivre les personnes qui achèvent une formation',
    followUpDays: 'Jours entre la fin de la formation et la visite',
  },
  errors: {
    missing_items: 'Cet article n’est plus dans le registre',
    quantity_range: 'Saisissez un nombre entier de 1 à 1 000 000',
    days_range: 'Saisissez un nombre de jours de 1 à 1 825',
    date_in_future: 'Cette date n’est pas encore arrivée',
    visit_before_course: 'Une visite ne peut pas précéder la formation',
    subject_not_taught: 'Choisissez parmi les matières de cette formation',
    no_handovers: 'Rien n’a été remis dans cette formation',
    has_outcomes:
      'Des visites ou des kits sont enregistrés pour cette formation. Supprimez-les d’abord, sur la fiche de chaque apprenant concerné.',
  },
  history: {
    entity: {
      items: 'Article de kit',
      followUps: 'Visite de suivi',
      handovers: 'Remise de kit',
      handoverList: 'Liste de remise',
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
  followUps: {
    title: 'Visites de suivi',
    hint: 'Les personnes à visiter, village par village',
    switchHint:
      'Une visite est à faire après chaque formation ou réinsertion achevée. Désactiver le suivi conserve les visites déjà faites.',
    rule: 'Jours entre la fin d’une formation et la visite : %{days}',
    off: 'Un administrateur peut activer le suivi dans les réglages.',
    nobody: 'Personne à visiter ici',
    people: {
      one: '%{count} personne',
      other: '%{count} personnes',
    },
    search: 'Nom ou téléphone',
    toVisit: 'À visiter',
    since: 'À faire depuis le',
    dueSince: 'À faire depuis le %{date}',
    call: 'Appeler le %{phone}',
    tried: 'Introuvable le %{date}',
    gone: 'N’est plus à visiter',
    uses: {
      female: 'Applique-t-elle ce qu’elle a appris ?',
      male: 'Applique-t-il ce qu’il a appris ?',
    },
    notApplying: 'N’applique pas ses acquis',
    whichSubjects: 'Quelles matières ?',
    save: 'Enregistrer les visites (%{number})',
    incomplete: 'Vérifiez la visite de %{name}, puis enregistrez à nouveau',
    add: 'Ajouter une visite',
    deleteQuestion: 'Supprimer cette visite ?',
    addNote: 'Ajouter une note',
  },
  kits: {
    title: 'Kits',
    handOver: 'Remettre un article',
    none: 'Aucune remise pour l’instant',
    noneHint: 'Notez qui reçoit un article, puis imprimez la liste à faire signer.',
    each: 'Quantité par personne',
    quantity: 'Quantité : %{number}',
    toWhom: 'Qui le reçoit',
    group: {
      completed: 'Ceux qui ont achevé',
      everyone: 'Tous',
      nobody: 'Aucun',
    },
    completed: {
      female: 'A achevé la formation',
      male: 'A achevé la formation',
    },
    hadOn: 'Déjà reçu le %{date}',
    handTo: 'Remettre (%{number})',
    again: {
      title: 'Remettre cet article à nouveau ?',
      message: '%{item} : article déjà remis à %{number} des personnes choisies.',
      confirm: 'Remettre à nouveau',
    },
    print: 'Liste à signer (PDF)',
    attach: 'Joindre la liste signée',
    deleteQuestion: 'Supprimer cette remise ?',
    doubles: {
      title: 'Articles remis deux fois',
      none: 'Personne n’a reçu un article deux fois par erreur',
      hint: 'Chaque remise a été saisie sans connaître l’autre. S’il n’y en a eu qu’une, supprimez celle qui est en trop.',
      keep: 'Chacune a bien eu lieu : les garder',
    },
  },
  students: {
    story: 'Parcours',
    remove: {
      followUps: 'Visites de suivi : %{count}',
      handovers: 'Remises de kits : %{count}',
    },
  },
  reference: {
    title: {
      items: 'Articles des kits',
    },
    add: {
      items: 'Ajouter un article',
    },
    empty: {
      items: 'Aucun article pour l’instant',
    },
    purpose: {
      items: 'Listez ce que vos formations remettent : un filet, un four de fumage, des alevins…',
    },
  },
  paper: {
    handoverList: 'Liste de remise',
    giverSignature: 'Remis par (nom et signature)',
    date: 'Date',
    inAll: 'Au total',
  },
  attachmentKind: {
    handoverList: 'Liste de remise signée',
  },
  help: {
    topic: {
      followUp: {
        title: 'Visiter les personnes après leur formation',
        steps: [
          'Dans [tabs.dashboard], ouvrez [followUps.title], puis un village. Cela fonctionne hors ligne.',
          'Pour chaque personne, appuyez sur [visitOutcome.interviewed] et répondez à la question, ou dites pourquoi il n’y a pas eu d’entretien. Puis enregistrez.',
          'Une personne sans réponse ou notée [visitOutcome.notFound] reste sur la liste.',
          'Pour corriger une visite ou en saisir une autre, ouvrez la fiche de la personne.',
        ],
      },
      kits: {
        title: 'Remettre des kits',
        steps: [
          'Ouvrez une formation, puis [kits.title] et [kits.handOver]. Un administrateur liste d’abord les articles.',
          'Choisissez l’article. Ceux qui ont achevé la formation sont cochés, et vous pouvez changer ce choix.',
          'Imprimez la [kits.print], faites-la signer, puis appuyez sur [kits.attach].',
        ],
      },
      outcomes: {
        title: 'Mettre en place le suivi et les kits',
        steps: [
          'Dans [tabs.settings], ouvrez [followUps.title], activez le suivi et indiquez après combien de jours visiter.',
          'Sous [reference.title.items], listez ce qui est remis. Chaque formation propose alors [kits.title].',
        ],
      },
    },
  },
  helpSearch: {
    also: {
      followUp: 'enquête entretien suivi',
      kits: 'matériel équipement distribution filet',
    },
  },
  reports: {
    figure: {
      due: 'À visiter',
      followedUp: 'Interrogés',
      applying: 'Appliquent',
      equipped: 'Équipés',
      quantity: 'Quantité',
      subjects: 'Matières',
    },
    underFigure: {
      due: {
        one: 'Personne à visiter',
        other: 'Personnes à visiter',
      },
      followedUp: {
        one: 'Personne interrogée',
        other: 'Personnes interrogées',
      },
      applying: {
        one: 'Applique ses acquis',
        other: 'Appliquent leurs acquis',
      },
      equipped: {
        one: 'Personne équipée',
        other: 'Personnes équipées',
      },
    },
    rate: {
      applying: 'Appliquent : %{part} sur %{whole} interrogés',
      followedUp: 'Interrogés : %{part} sur %{whole} à visiter',
    },
    definition: {
      due: 'Les personnes qui attendaient une visite de suivi à un moment de la période, ou qui y ont été visitées. Une personne dont le décès est constaté avant la fin de la période est exclue, sauf si elle y a été interrogée.',
      followedUp: 'Les personnes interrogées lors d’une visite de suivi de la période, comptées une seule fois.',
      applying:
        'Les personnes qui ont dit, le jour de leur dernier entretien de la période, appliquer ce qu’elles ont appris.',
      equipped: 'Les personnes qui ont reçu au moins un article pendant la période, comptées une seule fois.',
      quantity: 'Le nombre d’unités d’un article remises pendant la période.',
      subjects:
        'Une matière compte les personnes dont la formation l’enseignait. Celle qui applique ses acquis sans citer de matière n’est comptée comme interrogée sur aucune.',
    },
    breakdown: {
      bySubject: 'Par matière',
      byItem: 'Par article',
    },
  },
  proof: {
    changed: {
      followUps: 'Une visite a été saisie, modifiée ou supprimée',
      handovers: 'Une remise a été saisie, modifiée ou supprimée',
    },
    noHandoverList: 'Aucune liste de remise signée',
  },
  dataOut: {
    table: {
      visits: 'Visites',
      handovers: 'Remises',
    },
    rowOf: {
      visits: 'Une ligne par visite de suivi, quel que soit son résultat.',
      handovers: 'Une ligne par remise d’un article à une personne.',
    },
    meaning: {
      visitDate: 'Les rapports comptent la visite à cette date.',
      outcome: 'Entretien fait, introuvable, a déménagé, décès ou refus.',
      applying: '1 si la personne applique ses acquis, sinon 0. Vide si la question n’a pas été posée.',
      subjects: 'Les matières de la formation que la personne dit appliquer.',
      note: 'Telle que saisie lors de la visite.',
      handedOn: 'Les rapports comptent la remise à cette date.',
      item: 'Ce qui a été remis.',
      quantity: 'Le nombre d’unités reçues par cette personne.',
    },
  },
};
