import { phoneEndsIn } from '../../../common/queries/duplicates.js';
import { findRows } from '../../../common/queries/rows.js';
import { validate } from '../../../common/rules/fields.js';
import { phoneTail, samePhone } from '../../../common/rules/phones.js';
import { lookupSchema } from '../../../common/rules/students.js';
import { everywhere } from '../../../common/scope/within.js';

/** Finds students in any place by a whole national ID or phone. History notes who was found, and never what was typed. */
export const lookUpStudents = async (tx, input) => {
  const { nationalId, phone } = validate(lookupSchema, input);
  const candidates = await everywhere(tx.db)
    .selectFrom('students')
    .select(['id', 'fullName', 'villageId', 'phone'])
    .where(nationalId ? (eb) => eb('nationalId', '=', nationalId) : phoneEndsIn([phoneTail(phone)]))
    .orderBy('nameKey')
    .execute();
  const items = candidates
    .filter((student) => nationalId || samePhone(student.phone, phone))
    .map(({ id, fullName, villageId }) => ({ id, fullName, villageId }));
  for (const { id } of items.length > 0 ? items : [{}]) tx.note('lookup', 'students', { rowKey: id, studentId: id });
  return { items };
};

/** Those of the students whom this user has looked up. */
export const lookedUpBy = async (db, user, studentIds) =>
  (await findRows(db, 'history', { studentId: studentIds, userId: user.id, action: 'lookup' })).map(
    ({ studentId }) => studentId,
  );
