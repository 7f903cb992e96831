import { randomUUID } from 'node:crypto';
import { AFTER_A_COURSE } from './afterCourse.js';
import { day } from './field.js';
import { failingOn } from './network.js';
import { erasing, pick, promising } from './steps.js';
import { QUESTION_IDS } from './watchedValues.js';
import {
  admitWalkIn,
  changeRecord,
  deleteSession,
  enterScores,
  openEvaluation,
  openRollCall,
  openStudent,
  rollOf,
} from './work.js';

// What clerks do on their phones in the simulation.

const STATUSES = ['present', 'absent', 'excused', null];

// A name needs a letter.
const nameFrom = (tag) => `N${tag}`;

const openRecord = async (world, phone, { route, kind, id, field, tag }) => {
  const seen = await phone.read(route, { id });
  const value = field === 'phone' ? tag : nameFrom(tag);
  const input = { id, updatedAt: seen.updatedAt, seen, [field]: value };
  return () => promising(world, phone, [[`${id} ${field}`, value]], phone.save(kind, input));
};

// Each opens a form, and gives the function that saves it. A `tag` is a value that no other write has.
const FORMS = {
  edit(world, phone, { student: { id }, tag, number }) {
    const field = pick(['phone', 'fullName'], number >> 5);
    return openRecord(world, phone, { route: '/students/:id', kind: 'updateStudent', id, field, tag });
  },
  editCourse: (world, phone, { course: { id }, tag }) =>
    openRecord(world, phone, { route: '/courses/:id', kind: 'updateCourse', id, field: 'title', tag }),
  editTeacher(world, phone, { course, tag, number }) {
    const [id, field] = [course.leadTeacherId, pick(['phone', 'name'], number >> 5)];
    return openRecord(world, phone, { route: '/teachers/:id', kind: 'updateTeacher', id, field, tag });
  },
  editOwn: (world, phone, chosen) => FORMS.edit(world, phone, { ...chosen, student: phone.ownStudent }),
  async answer(world, phone, { tag, number }) {
    // Few students and few questions, so that clerks often answer for the same one.
    const [student, questionId] = [pick(world.students.slice(0, 2), number), pick(QUESTION_IDS, number >> 3)];
    const save = await openStudent(phone, student);
    return () =>
      promising(
        world,
        phone,
        [[`${student.id} answers.${questionId}`, tag]],
        save({ answers: { [questionId]: Number(tag) } }),
      );
  },
  async mark(world, phone, { course, number, date }) {
    const sessionDate = date ?? (course.endDate < day() ? course.endDate : day());
    const roll = (await phone.read('/courses/:id/enrollments', { id: course.id })).items;
    const statuses = roll.map(({ studentId }, index) => [studentId, pick(STATUSES, number >> index)]);
    const facts = statuses
      .filter(([, status]) => status)
      .map(([id, status]) => [`${course.id}/${id}/${sessionDate} status`, status]);
    const save = await openRollCall(phone, course, { sessionDate });
    return () => promising(world, phone, facts, save(Object.fromEntries(statuses)));
  },
  async evaluate(world, phone, { course, tag, number }) {
    const [save, facts] = [await openEvaluation(phone, course), number & 32 ? [[`${course.id} comment`, tag]] : []];
    const change = { score: 1 + (number % 5), ...(facts.length > 0 && { comment: tag }) };
    return () => promising(world, phone, facts, save(change));
  },
  async takeOffRoll(world, phone, { course, number }) {
    const seen = pick(await rollOf(phone, course), number);
    return async () => {
      if (!seen) return;
      erasing(world, phone, `${course.id}/${seen.studentId}`);
      await phone.save('unenrollStudent', { seen });
    };
  },
  async erase(world, phone, { student }) {
    const save = await openStudent(phone, student, 'deleteStudent');
    return () => save(void erasing(world, phone, student.id));
  },
};

const atOnce = (open) => async (world, phone, chosen) => (await open(world, phone, chosen))();

/** Syncs a few times with a server that always fails on one of the queued writes, before or after applying it. */
const syncPastFault = async (phone, number) => {
  const fault = failingOn(pick(phone.unsent, number >> 2)?.key, { isApplied: (number >> 8) % 4 === 0 });
  phone.network = () => fault;
  await Promise.allSettled([phone.sync()]);
  await Promise.allSettled([phone.sync()]);
  await phone.sync();
};

// Sessions are deleted on a day of their own, so that no other day's marks are excused.
const MISTAKEN_DAY = day(-3);

// Each takes the world, a phone, and what the step's numbers chose.
const RUNNING_A_COURSE = {
  async startCourse(world, phone, { tag, number }) {
    const [villageId, leadTeacherId, id] = [randomUUID(), randomUUID(), randomUUID()];
    const course = await world.make.courseFields({ id, title: tag, kind: 'awareness', villageId, leadTeacherId });
    const saving = phone.saveAll([
      ['proposeVillage', { id: villageId, name: `Camp ${number % 2}`, parentId: world.courses[0].municipalityId }],
      ['createTeacher', { id: leadTeacherId, name: `T${tag}`, gender: 'male', role: 'assistant', phone: tag }],
      ['createCourse', course],
    ]);
    await promising(
      world,
      phone,
      [
        [`${id} title`, tag],
        [`${leadTeacherId} phone`, tag],
        [`${leadTeacherId} name`, `T${tag}`],
      ],
      saving,
    );
    world.courses[2] = course;
  },
  countCrowd(world, phone, { course, tag }) {
    const headCountMale = String(tag % 1000);
    const saving = changeRecord(phone, 'saveHeadCount', course, { headCountMale });
    return promising(world, phone, [[`${course.id} headCountMale`, headCountMale]], saving);
  },
  async score(world, phone, { course, tag }) {
    const [ids, scoreAfter] = [(await rollOf(phone, course)).map(({ studentId }) => studentId), String(tag % 100)];
    const facts = ids.map((id) => [`${course.id}/${id} scoreAfter`, scoreAfter]);
    await promising(
      world,
      phone,
      facts,
      enterScores(phone, course, Object.fromEntries(ids.map((id) => [id, { scoreAfter }]))),
    );
  },
  markByMistake: (world, phone, chosen) => atOnce(FORMS.mark)(world, phone, { ...chosen, date: MISTAKEN_DAY }),
  async dropSession(world, phone, { course }) {
    const { total } = await phone.read('/courses/:id/attendance', { id: course.id, sessionDate: MISTAKEN_DAY });
    if (total === 0) return;
    erasing(world, phone, MISTAKEN_DAY);
    await deleteSession(phone, course, MISTAKEN_DAY);
  },
};

export const IN_THE_FIELD = {
  ...AFTER_A_COURSE,
  ...RUNNING_A_COURSE,
  ...Object.fromEntries(Object.entries(FORMS).map(([name, open]) => [name, atOnce(open)])),
  async leaveFormOpen(world, phone, chosen) {
    const saveEarlier = phone.forms.shift();
    phone.forms.push(await pick(Object.values(FORMS), chosen.number >> 7)(world, phone, chosen));
    await saveEarlier?.();
  },
  async walkIn(world, phone, { tag, number }) {
    const [id, [course], nationalId] = [randomUUID(), world.courses, number % 3 === 0 ? '1' : null];
    const fields = await world.make.studentFields({ id, fullName: nameFrom(tag), phone: tag, nationalId });
    const facts = [
      [`${id} fullName`, nameFrom(tag)],
      [`${id} phone`, tag],
      [`${course.id}/${id} enrolled`, 'yes'],
      [`${course.id}/${id}/${day()} status`, 'present'],
    ];
    world.students.push({ id });
    await promising(world, phone, facts, admitWalkIn(phone, course, fields));
  },
  enroll: (world, phone, { student, course }) =>
    promising(
      world,
      phone,
      [[`${course.id}/${student.id} enrolled`, 'yes']],
      phone.save('enrollStudents', { courseId: course.id, studentIds: [student.id] }),
    ),
  async decide(world, phone, { number }) {
    const decision = pick(phone.cases(), number)?.decisions.at(-1);
    // "Delete anyway" takes what was saved since, too.
    if (decision === 'applyMine')
      for (const erasure of world.erased) if (erasure.phone === phone) erasure.until = world.promised.length;
    if (['applyMine', 'sendAgain', 'remedy'].includes(decision)) await phone.choose(decision);
    if (decision !== 'sameRecord') return;
    const { values } = phone.cases().find(({ decisions }) => decisions.includes(decision));
    const holder = phone.rows('students').find(({ nationalId }) => nationalId === values.nationalId);
    const existing = await phone.read('/students/:id', { id: holder?.id });
    world.samePeople.push([values.id, existing.id]);
    world.givenUp.push(`${values.id} fullName`, `${values.id} phone`);
    await phone.choose(decision, existing);
  },
  sync: (_world, phone, { number }) => (number % 3 === 0 ? syncPastFault(phone, number) : phone.sync()),
  async syncWhileSaving(world, phone, chosen) {
    const steps = [phone.sync(), ...['editOwn', 'mark'].map((name) => IN_THE_FIELD[name](world, phone, chosen))];
    await Promise.allSettled(steps);
    await Promise.all(steps);
  },
  signOut: (_world, phone) => phone.clear(),
};
