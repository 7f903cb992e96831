export default {
  errors: { cancelled: 'Annulé' },
  sync: {
    online: 'En ligne',
    offline: 'Hors ligne',
    unsent: 'Non envoyé',
    signOut: {
      title: 'Se déconnecter ?',
      unsent: 'Le travail non envoyé attend sur cet appareil votre prochaine connexion.',
      confirm: 'Se déconnecter',
    },
  },
};
