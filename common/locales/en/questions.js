export default {
  questions: {
    more: 'More',
    notAsked: 'Not asked',
    about: { student: 'Students', followUp: 'Visits' },
    type: { choice: 'A choice', yesNo: 'Yes or no', number: 'A number', text: 'A text' },
    withAnswer: '%{question}: %{answer}',
    hiddenFromViewers: 'Sensitive: hidden from viewers',
    title: 'Questions',
    purpose: {
      student:
        'These are asked under “More” on the student form, and none is required. Choices and yes-or-no answers filter the students and break down the report.',
      followUp:
        'These are asked under “More” at each follow-up visit, and none is required. Choices and yes-or-no answers filter the students and break down the report.',
    },
    list: { asked: 'On the form', usual: 'Often asked by donors', retired: 'Retired, with their answers kept' },
    add: 'Add a question',
    edit: 'Edit the question',
    addNamed: 'Add “%{name}”',
    moveUp: 'Move up “%{name}”',
    askAgain: 'Ask “%{name}” again',
    wording: 'Question',
    choiceNumber: 'Choice %{number}',
    addChoice: 'Add a choice',
    translate: 'Translate',
    sensitiveHint: 'Viewers get only totals, with groups under five hidden.',
    opening: {
      title: 'Show these answers to viewers?',
      message: 'They will see each person’s answer, and their devices will keep a copy.',
      action: 'Show them',
    },
    removal: {
      title: 'Remove “%{name}”?',
      message: 'The form stops asking it. If it has answers, they are kept, and you can ask it again later.',
      action: 'Remove',
    },
    usual: {
      disability: 'Has a disability',
      householdHead: 'Heads a household',
      householdSize: 'Household size',
      displacement: 'Displacement',
      livelihood: 'Main livelihood',
    },
    usualChoice: {
      resident: 'Not displaced',
      displaced: 'Internally displaced',
      refugee: 'Refugee',
      returnee: 'Returnee',
      fishing: 'Fishing',
      ponds: 'Fish farming',
      processing: 'Fish processing',
      trade: 'Trade',
      farming: 'Crop farming',
      herding: 'Livestock',
      other: 'Other',
    },
    meaning: {
      yesNo: 'One of the programme’s own questions: 1 for yes, 0 for no, and empty if it was not asked.',
      asGiven: 'One of the programme’s own questions. Empty if it was not asked.',
    },
    hidden: 'Hidden figures',
    hiddenWhy:
      'For a sensitive answer, a group of fewer than five people is hidden, and so is any figure that would give it away. Totals are given only for a whole quarter or year, with no filter but a project.',
    definition:
      'People are grouped by the answer that their record has now. For a visit’s question, it is the latest that they had given by the end of the period. “Not asked” is never “No”.',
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
