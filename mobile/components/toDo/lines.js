/**
 * How each line of To do looks, and where it leads. One with no `address` opens its own list: of students, or of
 * courses, which open at the `coursePage` where the work is done.
 */
export const LINES = {
  recoveryKey: { icon: 'key-outline', address: '/settings/backups', isUncounted: true },
  silentDevices: { icon: 'phone-portrait-outline', address: '/settings/devices?silent=true' },
  proposals: { icon: 'location-outline', address: '/settings/proposals' },
  duplicates: { icon: 'copy-outline', address: '/duplicates' },
  dropouts: { icon: 'person-remove-outline' },
  rolls: { icon: 'checkbox-outline', coursePage: '?tab=sessions' },
  certificates: { icon: 'ribbon-outline', coursePage: '/results' },
  undertakings: { icon: 'document-attach-outline' },
  signedSheets: { icon: 'attach-outline', coursePage: '/attachments' },
  overdueVisits: { icon: 'walk-outline', address: '/follow-ups', isForEditors: true },
  doubleHandovers: { icon: 'cube-outline', address: '/kits/doubles', isForEditors: true },
};
