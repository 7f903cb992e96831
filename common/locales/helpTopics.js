import { can } from '../rules/permissions.js';

// By the permission that they need: the path and the title of the screen that each links to, then its icon.
const TOPICS = {
  edit: {
    register: ['/students/new', 'students.newTitle', 'person-add-outline'],
    correctStudent: ['/students', 'tabs.students', 'pencil-outline'],
    propose: ['/students/new', 'students.newTitle', 'location-outline'],
    import: ['/import/students', 'imports.students.title', 'push-outline'],
    updateMany: ['/students', 'tabs.students', 'create-outline'],
    answers: ['/students', 'tabs.students', 'chatbox-ellipses-outline'],
    pastYears: ['/import/participations', 'imports.participations.title', 'time-outline'],
    teachers: ['/teachers', 'tabs.teachers', 'school-outline'],
    course: ['/courses/new', 'courses.form.newTitle', 'book-outline'],
    elsewhere: ['/courses', 'tabs.courses', 'globe-outline'],
    attendance: ['/courses', 'tabs.courses', 'checkbox-outline'],
    correctRoll: ['/courses', 'tabs.courses', 'arrow-undo-outline'],
    unplanned: ['/', 'tabs.dashboard', 'add-circle-outline'],
    grid: ['/courses', 'tabs.courses', 'grid-outline'],
    runAgain: ['/courses', 'tabs.courses', 'repeat-outline'],
    offline: ['/sync', 'sync.title', 'cloud-offline-outline'],
    review: ['/review', 'review.title', 'git-compare-outline'],
    paper: ['/courses', 'tabs.courses', 'print-outline'],
    documents: ['/students', 'tabs.students', 'document-attach-outline'],
    photograph: ['/courses', 'tabs.courses', 'camera-outline'],
    attachments: ['/courses', 'tabs.courses', 'attach-outline'],
    scores: ['/courses', 'tabs.courses', 'trending-up-outline'],
    closing: ['/courses', 'tabs.courses', 'ribbon-outline'],
    kits: ['/courses', 'tabs.courses', 'cube-outline'],
    followUp: ['/follow-ups', 'followUps.title', 'walk-outline'],
  },
  read: {
    find: ['/students', 'tabs.students', 'search-outline'],
    dashboard: ['/', 'tabs.dashboard', 'stats-chart-outline'],
    toDo: ['/', 'tabs.dashboard', 'list-outline'],
    report: ['/reports', 'reports.title', 'document-text-outline'],
    progress: ['/reports', 'reports.title', 'flag-outline'],
    proof: ['/reports', 'reports.title', 'shield-checkmark-outline'],
    coverage: ['/reports/coverage', 'coverage.title', 'map-outline'],
    data: ['/reports/data', 'dataOut.title', 'grid-outline'],
    verify: ['/courses', 'tabs.courses', 'qr-code-outline'],
    account: ['/settings', 'tabs.settings', 'key-outline'],
    lock: ['/settings/lock', 'lock.settings.title', 'lock-closed-outline'],
  },
  administer: {
    lists: ['/settings/regions', 'settings.regions', 'location-outline'],
    proposals: ['/settings/proposals', 'proposals.title', 'git-merge-outline'],
    projects: ['/settings/projects', 'projects.title', 'flag-outline'],
    outcomes: ['/settings/follow-up', 'followUps.title', 'walk-outline'],
    questions: ['/settings/questions', 'questions.title', 'help-circle-outline'],
    users: ['/settings/users', 'users.title', 'people-circle-outline'],
    access: ['/settings/users', 'users.title', 'eye-off-outline'],
    lostPhone: ['/settings/devices', 'devices.title', 'phone-portrait-outline'],
    duplicates: ['/duplicates', 'duplicates.title', 'copy-outline'],
    revoke: ['/courses', 'tabs.courses', 'close-circle-outline'],
    history: ['/history', 'settings.history', 'time-outline'],
    wording: ['/settings/certificates', 'settings.certificates', 'ribbon-outline'],
    organisation: ['/settings/organisation', 'organisation.title', 'business-outline'],
    dataKeys: ['/reports/data', 'dataOut.title', 'key-outline'],
    backups: ['/settings/backups', 'settings.backups', 'server-outline'],
  },
};

const NAMING_PEOPLE = ['find', 'toDo', 'proof', 'data', 'verify'];

// Quoting labels by key keeps the help true when a screen is reworded.
const partsOf = (step, t) =>
  step.split(/\[([\w.]+)\]/).map((text, index) => (index % 2 ? { text: t(text), isLabel: true } : { text }));

const wordTopic = ([name, [path, screen, icon]], t) => ({
  name,
  icon,
  path,
  screen: t(screen),
  title: t(`help.topic.${name}.title`),
  steps: t(`help.topic.${name}.steps`).map((step) => partsOf(step, t)),
});

/** A role's help, as groups of `{ title, topics }`. A step is a list of `{ text, isLabel }`. */
export const helpFor = (role, t, { figuresOnly } = {}) =>
  Object.entries(TOPICS)
    .filter(([permission]) => can(role, permission))
    .map(([permission, topics]) => ({
      title: t(`help.group.${permission}`),
      topics: Object.entries(topics)
        .filter(([name]) => !(figuresOnly && NAMING_PEOPLE.includes(name)))
        .map((topic) => wordTopic(topic, t)),
    }));
