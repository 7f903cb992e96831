import { bodyOf } from '../../dev/apiClient.js';
import { day } from '../../dev/records.js';
import { backendPerFile } from './support/backend.js';

const api = backendPerFile();
const evaluate = (course, teacher, body) => api.clerk.put(`/courses/${course.id}/evaluations/${teacher.id}`, body);

it('shows a teacher’s courses newest first, and the mean of their scores', async () => {
  const teacher = await api.make.teacher();
  const older = await api.make.course({ startDate: day(-30), leadTeacherId: teacher.id });
  const newer = await api.make.course({ assistantIds: [teacher.id] });
  await evaluate(older, teacher, { score: 4, comment: 'Clear' }).expect(200);
  await evaluate(newer, teacher, { score: 5 }).expect(200);
  expect(await bodyOf(api.viewer.get(`/teachers/${teacher.id}`))).toMatchObject({
    averageScore: 4.5,
    history: [
      { courseId: newer.id, role: 'assistant', score: 5 },
      { courseId: older.id, role: 'lead', score: 4, comment: 'Clear' },
    ],
  });
});

it('keeps one evaluation per teacher and course, edited from its latest version', async () => {
  const teacher = await api.make.teacher();
  const course = await api.make.course({ leadTeacherId: teacher.id });
  const first = await bodyOf(evaluate(course, teacher, { score: 3 }));
  expect((await evaluate(course, teacher, { score: 1 }).expect(409)).body.current).toEqual(first);
  await evaluate(course, teacher, { score: 6, updatedAt: first.updatedAt }).expect(400);
  await evaluate(course, teacher, { score: 5, updatedAt: first.updatedAt }).expect(200);
  expect((await bodyOf(api.viewer.get(`/courses/${course.id}/evaluations`))).items).toMatchObject([
    { id: first.id, score: 5 },
  ]);
  expect((await evaluate(course, await api.make.teacher(), { score: 3 })).body.code).toBe('not_on_staff');
});

it('keeps an evaluated teacher on the course until the evaluation is deleted', async () => {
  const teacher = await api.make.teacher();
  const course = await api.make.course({ leadTeacherId: teacher.id });
  await evaluate(course, teacher, { score: 3 }).expect(200);
  const dropLead = () => api.clerk.put(`/courses/${course.id}`, { ...course, leadTeacherId: null });
  expect((await dropLead()).body.code).toBe('teacher_evaluated');
  await api.clerk.delete(`/courses/${course.id}/evaluations/${teacher.id}`).expect(204);
  await dropLead().expect(200);
  await api.clerk.delete(`/teachers/${teacher.id}`).expect(204);
});

it('marks a teacher with courses inactive, but does not delete them', async () => {
  const teacher = await api.make.teacher();
  const course = await api.make.course({ leadTeacherId: teacher.id });
  expect((await api.clerk.delete(`/teachers/${teacher.id}`)).body.code).toBe('in_use');
  expect((await api.clerk.put(`/teachers/${teacher.id}`, { ...teacher, active: false })).body.active).toBe(false);
  await api.clerk.put(`/courses/${course.id}`, { ...course, title: 'Still editable' }).expect(200);
});

it('filters by specialty, gender, role and qualification', async () => {
  const specialty = await api.make.specialty();
  const { id } = await api.make.teacher({
    gender: 'female',
    role: 'assistant',
    specialtyIds: [specialty.id],
    qualifications: ['Ingénieur halieute', ' ', 'BTS'],
  });
  for (const filter of [
    { specialtyId: specialty.id },
    { gender: 'female' },
    { role: 'assistant' },
    { qualification: 'ingenieur' },
  ]) {
    expect((await bodyOf(api.viewer.get('/teachers', filter))).items).toMatchObject([{ id }]);
  }
  expect((await bodyOf(api.viewer.get('/qualifications'))).items).toEqual(['BTS', 'Ingénieur halieute']);
});
