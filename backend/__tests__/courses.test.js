import { bodyOf } from '../../dev/apiClient.js';
import { day } from '../../dev/records.js';
import { backendPerFile } from './support/backend.js';

const api = backendPerFile();
const ENDED = { startDate: day(-9), endDate: day(-1) };
const enroll = (course, students) =>
  api.clerk.post(`/courses/${course.id}/enrollments`, { studentIds: students.map(({ id }) => id) });
const change = (course, fields) => api.clerk.put(`/courses/${course.id}`, { ...course, ...fields });

describe('a course', () => {
  it.each([
    [1, 2, 'planned'],
    [0, 0, 'active'],
    [-2, -1, 'finished'],
  ])('from day %i to day %i is %s', async (start, end, status) => {
    expect((await api.make.course({ startDate: day(start), endDate: day(end) })).status).toBe(status);
  });

  it.each([
    [{ endDate: day(-6) }, { endDate: 'end_before_start' }],
    [{ capacity: 0 }, { capacity: 'capacity_range' }],
    [{ capacity: 501 }, { capacity: 'capacity_range' }],
    [{ capacity: 2.5 }, { capacity: 'capacity_range' }],
  ])('is refused with %j', async (fields, fieldCodes) => {
    expect((await api.clerk.post('/courses', await api.make.courseFields(fields))).body.fieldCodes).toEqual(fieldCodes);
  });

  it('leaves nothing behind when its staff is refused', async () => {
    const teacher = await api.make.teacher({ active: false });
    const answer = await api.clerk.post(
      '/courses',
      await api.make.courseFields({ title: 'Refused', leadTeacherId: teacher.id }),
    );
    expect(answer.body.fieldCodes).toEqual({ leadTeacherId: 'teacher_inactive' });
    expect((await bodyOf(api.clerk.get('/courses', { search: 'Refused' }))).total).toBe(0);
  });

  it('swaps its lead and assistant', async () => {
    const [first, second] = [await api.make.teacher(), await api.make.teacher()];
    const course = await api.make.course({ leadTeacherId: first.id, assistantIds: [second.id] });
    const swapped = { leadTeacherId: second.id, assistantIds: [first.id] };
    expect((await change(course, swapped)).body).toMatchObject(swapped);
  });

  it('keeps room for its students and recorded sessions', async () => {
    const students = await api.make.students(2);
    const course = await api.make.course({ students });
    await api.make.session(course, day(-3), students, ['present', 'present']);
    expect((await change(course, { capacity: 1 })).body.code).toBe('capacity_below_enrolled');
    expect((await change(course, { startDate: day(-2) })).body.fieldCodes).toEqual({
      startDate: 'dates_leave_out_session',
    });
    expect((await change(course, { endDate: day(-4) })).body.fieldCodes).toEqual({
      endDate: 'dates_leave_out_session',
    });
  });

  it('takes its marks off its students’ rates when deleted', async () => {
    const students = await api.make.students(1);
    const course = await api.make.course({ students });
    await api.make.session(course, day(0), students, ['present']);
    await api.clerk.delete(`/courses/${course.id}`).expect(204);
    expect(await bodyOf(api.clerk.get(`/students/${students[0].id}`))).toMatchObject({
      attendanceRate: null,
      enrollments: [],
    });
  });
});

describe('enrolling', () => {
  it('is all or none, and tells a duplicate from a full course', async () => {
    const students = await api.make.students(3);
    const course = await api.make.course({ capacity: 2 });
    expect((await enroll(course, students).expect(409)).body.message).toBe('Course full');
    await enroll(course, students.slice(0, 2)).expect(201);
    expect((await enroll(course, [students[0]])).body.code).toBe('already_enrolled');
    expect((await enroll(course, [students[2]])).body.code).toBe('course_full');
  });

  it('admits exactly 5 of 30 simultaneous requests for 5 seats', async () => {
    const course = await api.make.course({ capacity: 5 });
    const answers = await Promise.all((await api.make.students(30)).map((student) => enroll(course, [student])));
    expect(answers.map(({ status }) => status).sort()).toEqual([...Array(5).fill(201), ...Array(25).fill(409)]);
    expect((await bodyOf(api.viewer.get(`/courses/${course.id}/enrollments`))).total).toBe(5);
  });

  it('is undone together with the student’s marks', async () => {
    const students = await api.make.students(2);
    const course = await api.make.course({ students });
    await api.make.session(course, day(0), students, ['absent', 'present']);
    await api.clerk.delete(`/courses/${course.id}/enrollments/${students[0].id}`).expect(204);
    await enroll(course, [students[0]]).expect(201);
    expect((await bodyOf(api.clerk.get(`/courses/${course.id}/attendance`))).total).toBe(1);
    expect((await bodyOf(api.clerk.get(`/students/${students[0].id}`))).absentCount).toBe(0);
  });
});

describe('archiving', () => {
  it('waits for the day after the end date', async () => {
    const course = await api.make.course({ endDate: day(0) });
    expect((await api.clerk.post(`/courses/${course.id}/archive`)).body.code).toBe('course_not_finished');
  });

  it('makes the course read-only until an administrator undoes it', async () => {
    const [student, other] = await api.make.students(2);
    const teacher = await api.make.teacher();
    const { id } = await api.make.course({ ...ENDED, students: [student], leadTeacherId: teacher.id });
    const archived = await bodyOf(api.clerk.post(`/courses/${id}/archive`));
    expect((await bodyOf(api.viewer.get('/courses', { archived: true }))).items).toMatchObject([
      { id, status: 'archived' },
    ]);

    const answers = await Promise.all([
      change(archived, { title: 'Renamed' }),
      enroll(archived, [other]),
      api.clerk.delete(`/courses/${id}`),
      api.clerk.delete(`/courses/${id}/enrollments/${student.id}`),
      api.clerk.put(`/courses/${id}/attendance`, {
        sessionDate: day(-2),
        records: [{ studentId: student.id, status: 'present' }],
      }),
      api.clerk.delete(`/courses/${id}/attendance`, { sessionDate: day(-2) }),
      api.clerk.put(`/courses/${id}/evaluations/${teacher.id}`, { score: 4 }),
    ]);
    expect(answers.map(({ body }) => body.code)).toEqual(Array(7).fill('course_archived'));
    expect((await api.admin.post(`/courses/${id}/unarchive`)).body).toMatchObject({
      status: 'finished',
      archivedAt: null,
    });
  });
});
