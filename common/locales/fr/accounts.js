export default {
  errors: {
    password_short: 'Un mot de passe compte au moins 8 caractères',
    password_long: 'Un mot de passe compte au plus 72 caractères latins ou 36 caractères arabes',
    email_taken: 'Un autre utilisateur a déjà cette adresse e-mail',
  },
};
