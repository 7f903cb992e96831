export default {
  errors: {
    password_short: 'A password has at least 8 characters',
    password_long: 'A password has at most 72 Latin or 36 Arabic characters',
    email_taken: 'Another user has this e-mail address',
  },
};
