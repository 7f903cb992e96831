import { router, useNavigationContainerRef } from 'expo-router';
import { useCan } from '../../hooks/useCan';

export const SECTIONS = [
  {
    route: 'index',
    path: '/',
    label: 'tabs.dashboard',
    shortLabel: 'tabs.dashboardShort',
    icon: 'stats-chart-outline',
  },
  { route: 'students', path: '/students', label: 'tabs.students', icon: 'people-outline', namesPeople: true },
  { route: 'courses', path: '/courses', label: 'tabs.courses', icon: 'book-outline' },
  { route: 'teachers', path: '/teachers', label: 'tabs.teachers', icon: 'school-outline', namesPeople: true },
  { route: 'settings', path: '/settings', label: 'tabs.settings', icon: 'settings-outline' },
];

export const useSections = () => {
  const mayRead = useCan('read');
  return SECTIONS.filter(({ namesPeople }) => mayRead || !namesPeople);
};

const REPORTS = { route: 'reports', path: '/reports', label: 'tabs.reports', icon: 'document-text-outline' };

/** The sidebar has room for Reports too, before Settings. */
export const useDeskSections = () => {
  const sections = useSections();
  return [...sections.slice(0, -1), REPORTS, sections.at(-1)];
};

/** The section that a screen belongs to, from its address: the one that it is opened from. */
export const sectionOf = ([first, second], { studentId, courseId }) => {
  if (first === '(tabs)') return second ?? 'index';
  if (['follow-ups', 'kits', 'to-do'].includes(first)) return 'index';
  if (first === 'import' && second === 'students') return 'students';
  if (first === 'import' && second === 'participations') return 'courses';
  if (first === 'history' && studentId) return 'students';
  if (first === 'history' && courseId) return 'courses';
  return ['duplicates', 'help', 'history', 'import', 'review', 'sync'].includes(first) ? 'settings' : first;
};

/** Gives `open(section)`, which shows it with the filters that it was left with. */
export const useOpenSection = () => {
  const container = useNavigationContainerRef();

  return ({ route, path }) => {
    const { routes } = container.getRootState().routes[0].state;
    const tabs = routes.findLast(({ name }) => name === '(tabs)');
    const address = { pathname: path, params: tabs?.state?.routes.find(({ name }) => name === route)?.params };
    // Closing the screens above the tabs lets a form with unsaved changes ask first.
    if (tabs === routes.at(-1)) router.navigate(address);
    else router.dismissTo(address);
  };
};
