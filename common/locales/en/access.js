export default {
  access: {
    everywhere: 'Everywhere',
    somePlaces: 'Certain places',
    whereHint: 'They see the courses held there, and the people who live or train there.',
    addPlace: 'Add a place',
    deletedPlace: 'A deleted place',
    figuresOnlyHint: 'The dashboard, courses and reports, with no student’s name, ID or phone',
    figuresOf: 'Figures for your places only: %{places}',
    heldElsewhere: 'Held elsewhere',
    lookup: {
      title: 'Someone from elsewhere',
      intro: 'Someone outside your places is found only by a whole number. Each search is noted in the history.',
      by: 'Search by',
      nobody: 'Nobody has this number. Check each digit, or register them as a new student.',
      enroll: 'Enroll',
    },
    holder: {
      title: 'Is this the same person?',
      message:
        'This national ID belongs to %{name}, of %{place}. If you confirm, what waits here goes to their record, and their details stay as they are.',
    },
  },
  field: {
    regionIds: 'Where they work',
    figuresOnly: 'Figures only',
  },
  errors: {
    workplace_required: 'Choose their places, or Everywhere',
  },
};
