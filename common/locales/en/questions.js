export default {
  questions: {
    more: 'More',
    notAsked: 'Not asked',
    about: { student: 'Students', followUp: 'Visits' },
    type: { choice: 'A choice', yesNo: 'Yes or no', number: 'A number', text: 'A text' },
    withAnswer: '%{question}: %{answer}',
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
    sensitive_filter: 'Viewers can’t single people out by a sensitive answer',
    answer_number: 'Enter a number, with two decimals at most',
    choice_repeated: 'Two choices have the same name',
    choices_needed: 'Give at least one choice',
    question_answered: 'This question is in use, so this can no longer change',
    too_many_questions: 'A form asks %{most} questions at most. Remove one first.',
  },
  imports: {
    cause: {
      choice_unknown: 'This is not one of the question’s choices',
      yes_or_no: 'Write yes or no, or leave it empty',
    },
  },
  history: {
    entity: { questions: 'Question' },
  },
};
