import { nameKeyOf } from '../../common/rules/text.js';
import { refillColumns } from '../../common/schema/refillColumns.js';

export const up = (db) => refillColumns(db, 'users', { nameKey: ({ name, email }) => nameKeyOf(`${name} ${email}`) });
