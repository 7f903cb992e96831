export const TEST_PASSWORD = 'sanara-demo';

export const TEST_USERS = {
  admin: { email: 'admin@sanara.test', name: 'Mariem Mint Cheikh', role: 'admin' },
  clerk: { email: 'clerk@sanara.test', name: 'Ibrahima Sall', role: 'clerk' },
  viewer: { email: 'viewer@sanara.test', name: 'Hélène Traoré', role: 'viewer' },
};
