import { randomUUID } from 'node:crypto';
import { bodyOf } from '../../dev/apiClient.js';
import { day } from '../../dev/records.js';
import { backendPerFile } from './support/backend.js';

const api = backendPerFile();
const post = async (fields) => api.clerk.post('/students', await api.make.studentFields(fields));
const namesFound = async (query) =>
  (await bodyOf(api.viewer.get('/students', query))).items.map((item) => item.fullName);
const yearsAgo = (years) => String(new Date().getUTCFullYear() - years);

describe('registering a student', () => {
  it('keeps the id that the caller gives, and notes who registered them', async () => {
    const id = randomUUID();
    const { status, body } = await post({ id, fullName: '  Awa \u200f Ba ' });
    expect(status).toBe(201);
    expect(body).toMatchObject({ id, fullName: 'Awa Ba', createdBy: api.sessions.clerk.user.id, attendanceRate: null });
  });

  it('cleans digits and separators, and keeps leading zeros', async () => {
    const { body } = await post({ nationalId: '٠٠١٢-٣٤.٥٦', phone: '+222 22 00 00 02' });
    expect(body).toMatchObject({ nationalId: '00123456', phone: '22222000002' });
  });

  it.each(['1979', 1979, '١٩٧٩'])('stores the year %p as 1 July', async (birthDate) => {
    expect((await post({ birthDate })).body).toMatchObject({ birthDate: '1979-07-01', birthYearOnly: true });
  });

  it.each([
    ['fullName', 'A', 'name_length'],
    ['fullName', 'A'.repeat(101), 'name_length'],
    ['fullName', '   ', 'required'],
    ['fullName', { text: 'Awa' }, 'invalid'],
    ['gender', 'other', 'invalid'],
    ['birthDate', '1990-02-31', 'date_invalid'],
    ['birthDate', yearsAgo(8), 'age_range'],
    ['birthDate', yearsAgo(103), 'age_range'],
    ['phone', '1234567', 'phone_invalid'],
    ['phone', '22 00 00 0x', 'phone_invalid'],
    ['villageId', randomUUID(), 'missing_regions'],
    ['cooperativeId', randomUUID(), 'missing_cooperatives'],
  ])('refuses a bad %s on its field (%#)', async (field, value, code) => {
    const { status, body } = await post({ [field]: value });
    expect([status, body.fieldCodes]).toEqual([400, { [field]: code }]);
    expect(body.fields[field]).not.toMatch(/missing "/);
  });

  it('refuses an extra specialty equal to the main one, and a place that is no village', async () => {
    const { specialtyId } = await api.make.basics();
    expect((await post({ extraSpecialtyId: specialtyId })).body.fieldCodes).toEqual({
      extraSpecialtyId: 'same_specialty',
    });
    expect((await post({ villageId: (await api.make.place()).state.id })).body.code).toBe('not_a_village');
  });

  it('gives a national ID to one of ten simultaneous requests', async () => {
    const answers = await Promise.all(Array.from({ length: 10 }, () => post({ nationalId: '777' })));
    expect(answers.map(({ body }) => body.code ?? 'created').sort()).toEqual([
      'created',
      ...Array(9).fill('national_id_taken'),
    ]);
  });
});

describe('editing a student', () => {
  it('answers a stale edit with the copy on the server', async () => {
    const student = await api.make.student();
    const first = await bodyOf(api.clerk.put(`/students/${student.id}`, { ...student, fullName: 'First edit' }));
    const second = await api.admin.put(`/students/${student.id}`, { ...student, fullName: 'Second edit' });
    expect(first.updatedAt > student.updatedAt).toBe(true);
    expect(second.status).toBe(409);
    expect(second.body).toMatchObject({ message: 'Updated elsewhere – review', current: first });
  });

  it('asks for updatedAt, and ignores read-only fields', async () => {
    const { updatedAt, ...student } = await api.make.student();
    expect((await api.clerk.put(`/students/${student.id}`, student)).body.code).toBe('version_required');
    const saved = await bodyOf(
      api.clerk.put(`/students/${student.id}`, { ...student, updatedAt, presentCount: 9, id: randomUUID() }),
    );
    expect(saved).toMatchObject({ id: student.id, presentCount: 0 });
  });

  it('replaces a birth year with the full date once it is known', async () => {
    const student = await api.make.student({ birthDate: '1980' });
    const saved = await bodyOf(api.clerk.put(`/students/${student.id}`, { ...student, birthDate: '1980-03-12' }));
    expect(saved).toMatchObject({ birthDate: '1980-03-12', birthYearOnly: false });
  });

  it('checks the age only when the birth date changes', async () => {
    const { id, updatedAt } = await api.make.student();
    await api.site.db.updateTable('students').set({ birthDate: '1901-01-01' }).where('id', '=', id).execute();
    await api.clerk.put(`/students/${id}`, { updatedAt, birthDate: '1902-01-01' }).expect(400);
    await api.clerk.put(`/students/${id}`, { updatedAt, birthDate: '1901-01-01', phone: '22000000' }).expect(200);
  });
});

describe('deleting a student', () => {
  it('takes their enrollments and marks with them, and never gives the id out again', async () => {
    const [gone, staying] = await api.make.students(2);
    const course = await api.make.course({ students: [gone, staying] });
    await api.make.session(course, day(0), [gone, staying], ['absent', 'present']);
    await api.make.session(course, day(-1), [gone], ['absent']);

    await api.clerk.delete(`/students/${gone.id}`).expect(204);

    expect(await bodyOf(api.clerk.get(`/courses/${course.id}`))).toMatchObject({
      enrolledCount: 1,
      attendanceRate: 100,
      sessionCount: 1,
    });
    expect((await post({ id: gone.id })).body.code).toBe('id_taken');
  });

  it('is refused when it names a version that is no longer current', async () => {
    const { id } = await api.make.student();
    await api.clerk.delete(`/students/${id}`, { updatedAt: '2020-01-01T00:00:00.000Z' }).expect(409);
  });
});

describe('finding students', () => {
  beforeAll(async () => {
    for (const fullName of [
      'Aïssata Diallo',
      'Coumba N’Diaye',
      'أَحْمَد سالم',
      'عبد الله الشيخ',
      'فاطمة يحيى',
      'Ɓooyi Sy',
    ])
      await api.make.student({ fullName });
    await api.make.student({ fullName: 'With ID', nationalId: '0098765432' });
  });

  it.each([
    ['aissata', ['Aïssata Diallo']],
    ['DIALLO aiss', ['Aïssata Diallo']],
    ['ndiaye', ['Coumba N’Diaye']],
    ["n'diaye", ['Coumba N’Diaye']],
    ['احمد', ['أَحْمَد سالم']],
    ['عبدالله', ['عبد الله الشيخ']],
    ['يحيي فاطمه', ['فاطمة يحيى']],
    ['booyi', ['Ɓooyi Sy']],
    ['٠٠٩٨ ٧٦٥', ['With ID']],
    ['%', []],
    ["' or 1=1 --", []],
  ])('searches for %s', async (search, expected) => {
    expect(await namesFound({ search })).toEqual(expected);
  });

  it('filters by a place at any level, gender, extra specialty, cooperative and course', async () => {
    const place = await api.make.place();
    const extra = await api.make.specialty();
    const cooperative = await bodyOf(api.admin.post('/cooperatives', { name: 'Takku', villageId: place.village.id }));
    const man = await api.make.student({
      fullName: 'Man',
      gender: 'male',
      villageId: place.village.id,
      extraSpecialtyId: extra.id,
    });
    await api.make.student({ fullName: 'Woman', villageId: place.village.id, cooperativeId: cooperative.id });

    for (const region of Object.values(place))
      expect(await namesFound({ regionId: region.id })).toEqual(['Man', 'Woman']);
    expect(await namesFound({ regionId: place.state.id, gender: 'female' })).toEqual(['Woman']);
    expect(await namesFound({ extraSpecialtyId: extra.id })).toEqual(['Man']);
    expect(await namesFound({ cooperativeId: cooperative.id })).toEqual(['Woman']);
    expect(await namesFound({ courseId: (await api.make.course({ students: [man] })).id })).toEqual(['Man']);
    expect(await namesFound({ regionId: place.state.id, sort: 'name', order: 'desc' })).toEqual(['Woman', 'Man']);
    expect(await namesFound({ regionId: randomUUID() })).toEqual([]);
  });

  it('finds a name in two scripts by a word in either, and one in a third', async () => {
    const mixed = ['Kolomou زغلول', 'زغلول Kolomou'];
    for (const fullName of [...mixed, 'Ольга Ким']) await api.make.student({ fullName });
    for (const search of ['kolomou', 'زغ', 'لول', 'زغلول kolo']) expect(await namesFound({ search })).toEqual(mixed);
    expect(await namesFound({ search: 'ольга' })).toEqual(['Ольга Ким']);
  });

  it('counts all the matches of a search, wherever among namesakes its page ends', async () => {
    for (const given of ['Awa', 'Binta', 'Binta', 'Binta', 'Coumba'])
      await api.make.student({ fullName: `${given} Zerbo` });
    const pages = [1, 2, 3, 4, 5].flatMap((pageSize) => [
      { pageSize },
      { pageSize, page: 2 },
      { pageSize, sort: 'name', order: 'desc' },
    ]);
    for (const page of pages)
      expect(await bodyOf(api.viewer.get('/students', { search: 'zerbo', ...page }))).toMatchObject({ total: 5 });
  });

  it('pages namesakes without repeating or skipping any', async () => {
    const specialty = await api.make.specialty();
    const students = await api.make.students(5, { fullName: 'Same Name', specialtyId: specialty.id });
    const pages = await Promise.all(
      [1, 2, 3, 4].map((page) => bodyOf(api.viewer.get('/students', { specialtyId: specialty.id, pageSize: 2, page }))),
    );
    expect(pages.map(({ total }) => total)).toEqual([5, 5, 5, 5]);
    expect(pages.flatMap(({ items }) => items.map(({ id }) => id))).toEqual(students.map(({ id }) => id).sort());
    await api.viewer.get('/students', { pageSize: 501 }).expect(400);
  });
});
