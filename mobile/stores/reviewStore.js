import { newId } from '../services/ids';
import { asNewStudent, onDate, overServers, withFields } from '../services/offline/review/reviewChanges.js';
import { lacksStudent } from '../services/offline/review/reviewCases.js';
import { studentsOf } from '../services/offline/queue/writeKinds.js';
import { activeRegister } from './activeRegister';
import { save } from './register';

// What the user can decide for a case under review. Those that send resolve to whether the writes are still queued.

const idsOf = (writes) => writes.map((write) => write.id);

const replace = async (writes, change) => (await activeRegister()).replace(idsOf(writes), change);

export const sendAgain = async ({ writes }) => (await activeRegister()).retry(idsOf(writes));

export const discard = async ({ writes }) => (await activeRegister()).discard(idsOf(writes));

export const applyMine = ({ writes }) => replace(writes, overServers);

export const confirmDate = (reviewCase, date) =>
  date === reviewCase.cause.input.sessionDate ? sendAgain(reviewCase) : replace(reviewCase.writes, onDate(date));

export const fixStudent = ({ cause, writes }, fields) =>
  lacksStudent(cause) ? replace(writes, asNewStudent(newId(), fields, writes)) : replace([cause], withFields(fields));

export const enrollAgain = async (reviewCase) => {
  const { cause } = reviewCase;
  await save('enrollStudents', { courseId: cause.input.courseId, studentIds: studentsOf(cause) });
  return sendAgain(reviewCase);
};
