import { randomUUID } from 'node:crypto';
import { day, rollOf } from './field.js';
import { erasing, pick, promising } from './steps.js';

const recordAfterCourse = async (world, phone, { course, number }, kind, field, values) => {
  const { studentId } = pick(await rollOf(phone, course), number) ?? {};
  const id = randomUUID();
  const facts = [[`${id} ${field}`, values[field], `${id} ${course.id}/${studentId}`]];
  if (studentId)
    await promising(world, phone, facts, phone.save(kind, { id, studentId, courseId: course.id, ...values }));
};

/** The simulation's steps for visits and kits. */
export const AFTER_A_COURSE = {
  visit(world, phone, chosen) {
    const visit = { visitDate: day(), outcome: 'interviewed', applying: true, note: chosen.tag };
    return recordAfterCourse(world, phone, chosen, 'createFollowUp', 'note', visit);
  },
  handOver(world, phone, chosen) {
    const handover = { handedOn: day(), itemId: world.item.id, quantity: String(1 + (chosen.tag % 1000)) };
    return recordAfterCourse(world, phone, chosen, 'createHandover', 'quantity', handover);
  },
  async correctVisit(world, phone, { tag, number }) {
    const seen = pick((await phone.read('/follow-ups', {})).items, number);
    if (!seen) return;
    const { id, updatedAt, courseId, studentId } = seen;
    const facts = [[`${id} note`, tag, `${courseId}/${studentId}`]];
    await promising(world, phone, facts, phone.save('updateFollowUp', { id, updatedAt, seen, note: tag }));
  },
  async takeBack(world, phone, { number }) {
    const seen = pick((await phone.read('/handovers', {})).items, number);
    if (!seen) return;
    erasing(world, phone, seen.id);
    await phone.save('deleteHandover', { id: seen.id, updatedAt: seen.updatedAt, seen });
  },
};
