export default {
  toDo: {
    title: 'À faire',
    line: {
      recoveryKey: {
        title: 'Personne ne détient la clé de récupération',
        hint: 'Les sauvegardes ne sont donc pas chiffrées.',
      },
      silentDevices: {
        title: 'Appareils muets depuis une semaine',
        hint: 'Demandez à leurs utilisateurs de se connecter.',
      },
      proposals: { title: 'Villages et coopératives proposés', hint: 'Confirmez-les ou fusionnez-les.' },
      duplicates: { title: 'Doublons possibles', hint: 'Une personne qui a deux fiches est comptée deux fois.' },
      dropouts: {
        title: 'Apprenants qui ne viennent plus',
        hint: 'Absents aux deux dernières séances d’une formation en cours.',
      },
      rolls: {
        title: 'Formations avec des appels manquants',
        hint: 'Saisissez les appels, ou indiquez le nombre de séances tenues.',
      },
      certificates: {
        title: 'Formations avec des certificats à délivrer',
        hint: 'Certains les ont achevées et n’en ont pas encore.',
      },
      undertakings: {
        title: 'Apprenants sans engagement',
        hint: 'Ils sont venus, mais leur fiche n’a pas la pièce signée.',
      },
      signedSheets: {
        title: 'Formations avec des feuilles signées manquantes',
        hint: 'Joignez-en une par séance, ou une pour toute la formation.',
      },
      overdueVisits: {
        title: 'Personnes dont la visite est en retard',
        hint: 'Aucune visite de suivi n’a encore été tentée.',
      },
      doubleHandovers: { title: 'Articles remis deux fois', hint: 'Vérifiez si la personne en a vraiment reçu deux.' },
    },
    unsent: 'Modifications non envoyées au dernier contact : %{number}',
    unsentShort: 'Non envoyé : %{number}',
    noSilentDevice: 'Aucun appareil n’est muet depuis si longtemps',
    done: 'Il ne reste rien ici',
    doneMessage: 'Le tableau de bord indique ce qui reste à faire par ailleurs.',
    lastPresent: 'Dernière présence',
    detail: { rolls: 'Appels enregistrés', certificates: 'À délivrer', signedSheets: 'Feuilles manquantes' },
    ofPlanned: '%{number} sur %{planned}',
    labelled: '%{label} : %{value}',
    beforeKeeping: 'Encore à faire pour cette période',
    beforeKeepingHint: 'Ces points peuvent changer ses chiffres, ou les laisser sans preuve.',
    keepAnyway: 'Conserver quand même',
  },
  help: {
    topic: {
      toDo: {
        title: 'Voir ce qui manque',
        steps: [
          'Dans le [tabs.dashboard], regardez sous [toDo.title]. Cette liste disparaît s’il n’y a rien à faire, ou si un filtre est actif.',
          'Appuyez sur une ligne pour voir ses fiches, puis sur l’une d’elles pour la compléter. La ligne disparaît avec la dernière.',
          'Les formations archivées ou importées n’y figurent pas, ni les pièces que vous n’avez jamais utilisées.',
        ],
      },
    },
  },
};
