export const ROLES = ['admin', 'clerk', 'viewer'];

const ROLES_WITH = {
  figures: ROLES,
  read: ROLES,
  edit: ['admin', 'clerk'],
  sensitive: ['admin', 'clerk'],
  administer: ['admin'],
};

export const can = (role, permission) => ROLES_WITH[permission].includes(role);

/** Like `can`, but knows that a figures-only viewer has `figures` alone. */
export const userCan = (user, permission) =>
  can(user?.role, permission) && (permission === 'figures' || !user.figuresOnly);
