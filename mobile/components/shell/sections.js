export const SECTIONS = [
  {
    route: 'index',
    path: '/',
    label: 'tabs.dashboard',
    shortLabel: 'tabs.dashboardShort',
    icon: 'stats-chart-outline',
  },
  { route: 'students', path: '/students', label: 'tabs.students', icon: 'people-outline' },
  { route: 'courses', path: '/courses', label: 'tabs.courses', icon: 'book-outline' },
  { route: 'teachers', path: '/teachers', label: 'tabs.teachers', icon: 'school-outline' },
  { route: 'settings', path: '/settings', label: 'tabs.settings', icon: 'settings-outline' },
];
