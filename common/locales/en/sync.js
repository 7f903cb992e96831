export default {
  errors: { cancelled: 'Cancelled' },
  sync: {
    online: 'Online',
    offline: 'Offline',
    unsent: 'Not sent',
    signOut: {
      title: 'Sign out?',
      unsent: 'Unsent work waits on this device until you sign in again.',
      confirm: 'Sign out',
    },
  },
};
