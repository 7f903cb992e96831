export const ROLES = ['admin', 'clerk', 'viewer'];

const ROLES_WITH = {
  read: ROLES,
  edit: ['admin', 'clerk'],
  administer: ['admin'],
};

export const can = (role, permission) => ROLES_WITH[permission].includes(role);
