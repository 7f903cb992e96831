import bcrypt from 'bcryptjs';

const COST = 10;

export const hash = (password) => bcrypt.hashSync(password, COST);

export const compare = ({ password, passwordHash }) =>
  bcrypt.compareSync(password, passwordHash) && !bcrypt.truncates(password);
