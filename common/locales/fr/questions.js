export default {
  questions: {
    more: 'Plus',
    notAsked: 'Non demandé',
    about: { student: 'Apprenants', followUp: 'Visites' },
    type: { choice: 'Un choix', yesNo: 'Oui ou non', number: 'Un nombre', text: 'Un texte' },
    withAnswer: '%{question} : %{answer}',
    hiddenFromViewers: 'Sensible : masqué aux superviseurs',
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
