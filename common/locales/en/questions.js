export default {
  questions: {
    more: 'More',
    notAsked: 'Not asked',
    hiddenFromViewers: 'Sensitive: hidden from viewers',
  },
  field: {
    answers: 'Answers',
    about: 'Asked about',
    type: 'Kind of answer',
    choices: 'Choices',
    sensitive: 'Sensitive',
    retired: 'Retired',
    position: 'Position',
  },
  errors: {
    missing_questions: 'This question is no longer in the register',
    answer_number: 'Enter a number, with two decimals at most',
    choice_repeated: 'Two choices have the same name',
    choices_needed: 'Give at least one choice',
    question_answered: 'This question is in use, so this can no longer change',
    too_many_questions: 'A form asks %{most} questions at most. Remove one first.',
  },
  history: {
    entity: { questions: 'Question' },
  },
};
