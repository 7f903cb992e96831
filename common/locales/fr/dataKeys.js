export default {
  dataOut: {
    title: 'Données',
    workbook: 'Télécharger le classeur',
    workbookHint:
      'Toutes les tables dans un fichier Excel, avec une feuille qui explique les colonnes. Il contient les noms des personnes.',
    csv: 'Une seule table en CSV',
  },
  dataKeys: {
    title: 'Clés de données',
    intro:
      'Avec une clé, Excel ou Power BI récupère ces tables tout seul. Une clé n’ouvre rien d’autre, et chaque usage figure dans l’historique.',
    askAdministrator:
      'Pour qu’Excel ou Power BI récupère ces tables tout seul, demandez une clé de données à un administrateur.',
    add: 'Nouvelle clé',
    nameHint: 'À qui ou à quoi elle sert, par exemple « Tableau du ministère »',
    allProjects: 'Tout le programme',
    places: 'Lieux',
    placesHint: 'Elle donne les formations qui s’y tiennent, et les personnes qui y habitent ou s’y forment.',
    namesHint:
      'Ainsi que les numéros nationaux, téléphones, dates de naissance et codes de certificat. Les chiffres n’en ont pas besoin.',
    key: 'Clé',
    shownOnce: 'Copiez la clé maintenant et gardez-la comme un mot de passe. Elle ne sera plus affichée.',
    notShownAgain:
      'Une clé n’est affichée qu’une fois. Si vous n’avez pas celle-ci, révoquez-la et créez-en une autre.',
    howTo:
      'Dans Excel ou Power BI, obtenez des données à partir du Web et collez une adresse ci-dessous. Choisissez « De base », saisissez n’importe quel nom d’utilisateur, et la clé comme mot de passe.',
    copy: 'Copier : %{label}',
    copied: 'Copié',
    used: 'Dernier usage %{when}',
    unused: 'Pas encore utilisée',
    uses: 'Voir ses usages',
    revoke: 'Révoquer',
    revokeTitle: 'Révoquer « %{name} » ?',
    revokeMessage: 'Elle cesse aussitôt de fonctionner, définitivement. Ce qui a déjà été récupéré reste où il est.',
    revoked: 'Clé révoquée',
  },
  help: {
    topic: {
      data: {
        title: 'Analyser les données dans Excel',
        steps: [
          'Ouvrez [dashboard.report] depuis le [tabs.dashboard], puis [dataOut.title]. Choisissez des filtres, ou aucun pour tout obtenir.',
          'Appuyez sur [dataOut.workbook]. Sa dernière feuille, [dataOut.guide.name], explique les autres.',
          'Créez un tableau croisé sur [dataOut.table.participations]. Pour compter des personnes, comptez les valeurs distinctes de [dataOut.column.studentId].',
        ],
      },
      dataKeys: {
        title: 'Connecter Excel ou Power BI',
        steps: [
          'Ouvrez [dashboard.report], puis [dataOut.title], et appuyez sur [dataKeys.add]. Créez une clé par destinataire.',
          'Limitez-la si besoin à un projet ou à des lieux. Ne cochez [history.field.withNames] que s’il faut savoir qui est qui.',
          'Copiez la clé, affichée une seule fois, et les adresses. Excel prend la clé comme mot de passe « De base ».',
          'Pour couper l’accès, ouvrez la clé et appuyez sur [dataKeys.revoke].',
        ],
      },
    },
  },
};
