export default {
  questions: {
    more: 'Plus',
    notAsked: 'Non demandé',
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
    answer_number: 'Saisissez un nombre, avec deux décimales au plus',
    choice_repeated: 'Deux choix portent le même nom',
    choices_needed: 'Donnez au moins un choix',
    question_answered: 'Cette question est utilisée : cela ne peut plus changer',
    too_many_questions: 'Un formulaire pose %{most} questions au plus. Retirez-en une d’abord.',
  },
  history: {
    entity: { questions: 'Question' },
  },
};
