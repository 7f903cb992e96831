export default {
  dashboard: {
    filtersSet: { one: '1 filter on', other: '%{count} filters on' },
    students: { one: 'Student', other: 'Students' },
    teachers: { one: 'Teacher', other: 'Teachers' },
    activeCourses: { one: 'Course', other: 'Courses' },
    archived: { zero: 'None archived', one: '+ 1 archived', other: '+ %{number} archived' },
    notBy: {
      cooperative: 'Not filtered by cooperative',
      gender: 'Not filtered by gender',
      either: 'Not filtered by cooperative or gender',
    },
    bySpecialty: 'Students by specialty',
    people: { female: 'Women', male: 'Men' },
    report: 'Period report',
    reportHint: 'Who was trained between two dates, with these filters',
    start: {
      title: 'Set up the register',
      places: 'Places',
      placesHint: 'The states, departments, municipalities and villages where you work.',
      addPlaces: 'Add places',
      specialties: 'Specialties',
      specialtiesHint:
        'Inland fishing, fish farming, fish processing, cooperative management and responsible fishing. You can change them later.',
      addFields: 'Add the five training fields',
      student: 'First student',
      askAdministrator: 'Ask an administrator to add them.',
      forViewer: 'Figures appear here as soon as the first students are registered.',
    },
  },
};
