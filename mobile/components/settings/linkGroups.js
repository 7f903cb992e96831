export const REFERENCE_LISTS = {
  title: 'settings.lists',
  links: [
    { path: '/settings/regions', label: 'settings.regions', icon: 'location-outline' },
    { path: '/settings/cooperatives', label: 'settings.cooperatives', icon: 'boat-outline' },
    { path: '/settings/specialties', label: 'field.specialties', icon: 'fish-outline' },
    { path: '/settings/subjects', label: 'field.subjects', icon: 'library-outline' },
    { path: '/settings/projects', label: 'projects.title', icon: 'flag-outline' },
    { path: '/settings/items', label: 'reference.title.items', icon: 'cube-outline' },
    { path: '/settings/questions', label: 'questions.title', icon: 'help-circle-outline' },
    { path: '/import/places', label: 'settings.importPlaces', icon: 'push-outline' },
  ],
};

export const ADMINISTRATION = {
  title: 'settings.administration',
  links: [
    { path: '/settings/organisation', label: 'organisation.title', icon: 'business-outline' },
    { path: '/settings/users', label: 'users.title', icon: 'people-circle-outline' },
    { path: '/settings/devices', label: 'devices.title', icon: 'phone-portrait-outline' },
    { path: '/settings/email', label: 'mailSettings.title', icon: 'mail-outline' },
    { path: '/settings/backups', label: 'settings.backups', icon: 'server-outline' },
  ],
};

export const REGISTER = {
  title: 'settings.records',
  links: [
    { path: '/settings/certificates', label: 'settings.certificates', icon: 'ribbon-outline' },
    { path: '/settings/follow-up', label: 'followUps.title', icon: 'walk-outline' },
    { path: '/duplicates', label: 'settings.duplicates', icon: 'copy-outline' },
    { path: '/history', label: 'settings.history', icon: 'time-outline' },
  ],
};
