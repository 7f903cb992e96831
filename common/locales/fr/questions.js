export default {
  questions: {
    more: 'Plus',
    notAsked: 'Non demandé',
    about: { student: 'Apprenants', followUp: 'Visites' },
    type: { choice: 'Un choix', yesNo: 'Oui ou non', number: 'Un nombre', text: 'Un texte' },
    withAnswer: '%{question} : %{answer}',
    hiddenFromViewers: 'Sensible : masqué aux superviseurs',
    title: 'Questions',
    purpose: {
      student:
        'Elles sont posées sous « Plus » dans la fiche d’inscription, et aucune n’est obligatoire. Les choix et les réponses par oui ou non servent à filtrer la liste et à ventiler le rapport.',
      followUp:
        'Elles sont posées sous « Plus » à chaque visite de suivi, et aucune n’est obligatoire. Les choix et les réponses par oui ou non servent à filtrer la liste et à ventiler le rapport.',
    },
    list: {
      asked: 'Dans le formulaire',
      usual: 'Souvent demandées par les bailleurs',
      retired: 'Retirées, réponses conservées',
    },
    add: 'Ajouter une question',
    edit: 'Modifier la question',
    addNamed: 'Ajouter « %{name} »',
    moveUp: 'Monter « %{name} »',
    askAgain: 'Poser de nouveau « %{name} »',
    wording: 'Question',
    choiceNumber: 'Choix %{number}',
    addChoice: 'Ajouter un choix',
    translate: 'Traduire',
    sensitiveHint: 'Les superviseurs ne voient que des totaux, sans les groupes de moins de cinq personnes.',
    opening: {
      title: 'Montrer ces réponses aux superviseurs ?',
      message: 'Ils verront la réponse de chaque personne, et leurs appareils en garderont une copie.',
      action: 'Les montrer',
    },
    removal: {
      title: 'Retirer « %{name} » ?',
      message:
        'Le formulaire ne la posera plus. Si elle a des réponses, elles sont conservées, et vous pourrez la poser de nouveau.',
      action: 'Retirer',
    },
    usual: {
      disability: 'En situation de handicap',
      householdHead: 'Chef de ménage',
      householdSize: 'Taille du ménage',
      displacement: 'Situation de déplacement',
      livelihood: 'Principal moyen de subsistance',
    },
    usualChoice: {
      resident: 'Personne non déplacée',
      displaced: 'Personne déplacée interne',
      refugee: 'Personne réfugiée',
      returnee: 'Personne rapatriée',
      fishing: 'Pêche',
      ponds: 'Pisciculture',
      processing: 'Transformation du poisson',
      trade: 'Commerce',
      farming: 'Agriculture',
      herding: 'Élevage',
      other: 'Autre',
    },
    meaning: {
      yesNo: 'Question propre au programme : 1 pour oui, 0 pour non, vide si elle n’a pas été posée.',
      asGiven: 'Question propre au programme. Vide si elle n’a pas été posée.',
    },
    hidden: 'Chiffres masqués',
    hiddenWhy:
      'Pour une réponse sensible, tout groupe de moins de cinq personnes est masqué, ainsi que tout chiffre qui permettrait de le retrouver. Les totaux ne sont donnés que par trimestre ou par année, sans autre filtre que le projet.',
    definition:
      'Chaque personne est classée selon la réponse qui figure aujourd’hui dans sa fiche. Pour une question de visite, c’est la dernière donnée à la fin de la période. « Non demandé » ne vaut jamais « Non ».',
  },
  field: {
    answers: 'Réponses',
    about: 'Porte sur',
    type: 'Type de réponse',
    choices: 'Choix',
    sensitive: 'Sensible',
    retired: 'Retirée',
    position: 'Rang',
  },
  errors: {
    missing_questions: 'Cette question n’est plus dans le registre',
    sensitive_filter: 'Un superviseur ne peut pas filtrer les personnes par une réponse sensible',
    answer_number: 'Saisissez un nombre, avec deux décimales au plus',
    choice_repeated: 'Deux choix portent le même nom',
    choices_needed: 'Donnez au moins un choix',
    question_answered: 'Cette question est utilisée : cela ne peut plus changer',
    too_many_questions: 'Un formulaire pose %{most} questions au plus. Retirez-en une d’abord.',
  },
  imports: {
    cause: {
      choice_unknown: 'Ce n’est pas l’un des choix de la question',
      yes_or_no: 'Écrivez oui ou non, ou laissez vide',
    },
  },
  history: {
    entity: { questions: 'Question' },
  },
};
