export default {
  today: {
    due: 'Roll not taken yet',
    start: 'Start a session',
    step: '%{step} of %{steps}',
    label: {
      village: 'Village',
      specialty: 'Specialty',
      kind: 'Kind',
      teacher: 'Teacher',
      assistant: 'Assistant',
      project: 'Project',
    },
    addPerson: 'Add someone new',
    filledIn: 'This makes a course of one day, %{date}, with %{capacity} seats. You can edit it later.',
    confirm: 'Start and take the roll',
  },
  runAgain: {
    title: 'Run this course again',
    hint: 'The new course takes this one’s details and its active teachers. It starts with nobody enrolled.',
  },
  grid: {
    title: 'Attendance grid',
    keys: 'Type 1 for %{present}, 2 for %{absent} or 3 for %{excused}. The arrows move, and Delete takes back an unsaved mark. Leave a day empty if no session was held.',
    earlier: 'Earlier days',
    later: 'Later days',
    previousNames: 'Previous names',
    nextNames: 'Next names',
  },
  courses: { enroll: { raise: 'Raise to %{capacity} seats' } },
  places: { findVillage: 'Search for a village' },
  students: { enroll: 'Enroll in a course' },
  help: {
    topic: {
      unplanned: {
        title: 'Hold a session that was not planned',
        steps: [
          'On the [tabs.dashboard], press [today.start]. It needs no signal.',
          'Choose the village, the specialty, the kind and the teacher, then press [today.confirm].',
          'Press [attendance.walkIn.action], then [attendance.walkIn.register]. [students.saveAndAdd] marks each person present and opens the form for the next.',
          'When the seats run out, the notice [errors.course_full] offers ten more.',
          'Back on the roll, press [actions.save].',
        ],
      },
      runAgain: {
        title: 'Repeat a course in another village',
        steps: [
          'Open the earlier course, even an archived one, and press [runAgain.title].',
          'Choose the village and the start date. The end date follows, and you can change it.',
        ],
      },
      grid: {
        title: 'Key in a paper register',
        steps: [
          'On a computer, open the course and press [grid.title].',
          'Type 1 for [mark.present], 2 for [mark.absent] or 3 for [mark.excused]. The cursor goes down the day, then on to the next.',
          'Or type only the exceptions, and press [attendance.restPresent].',
          'Press [actions.save]. A day that you leave empty is not counted as a session.',
        ],
      },
    },
  },
  helpSearch: {
    also: { unplanned: 'quick improvised trip walk-in', runAgain: 'copy rerun', grid: 'keyboard table days' },
  },
};
