export default {
  projects: {
    usual: {
      people: 'People reached',
      trained: 'People trained',
      personDays: 'Person-days of training',
      coursesHeld: 'Courses held',
      improved: 'Trainees who improved their score',
    },
  },
  field: {
    project: 'Project',
    funder: 'Funder',
    yearStartMonth: 'Its year starts in',
    figure: 'What it counts',
    filters: 'Filters',
    yearTargets: 'Targets by year',
    finalTarget: 'Final target',
    importedSessions: 'Sessions, as imported',
    importedDays: 'Days present, as imported',
  },
  errors: {
    missing_projects: 'This project is no longer in the register',
    missing_courses: 'One of these courses is no longer in the register',
    target_range: 'Enter a whole number, or leave it blank',
    too_many_indicators: 'A project can have %{most} indicators at most',
  },
  history: {
    entity: {
      projects: 'Project',
      indicators: 'Indicator',
    },
  },
};
