import { bodyOf } from '../../dev/apiClient.js';
import { endedCourse } from '../../dev/endedCourse.js';
import { day } from '../../dev/records.js';
import { backendPerFile } from './support/backend.js';
import { bytesOf, pdfPages } from './support/files.js';
import { tableText } from './support/tableText.js';

const api = backendPerFile();
const ISSUER = {
  publicUrl: 'https://sanara.example.org',
  organisationName: 'Programme du fleuve',
  signatoryName: 'Mariem Kane',
  signatoryTitle: 'Coordinatrice',
};

const issue = async (course) => (await bodyOf(api.clerk.post(`/courses/${course.id}/certificates`))).items;
const print = (course, lang = 'fr') => api.clerk.get(`/courses/${course.id}/certificates.pdf`, { lang });
const pagesOf = async (request) => pdfPages(await bytesOf(request));
const verify = (code) => api.nobody.get(`/certificates/${code}`);
const revoke = (code) => bodyOf(api.admin.post(`/certificates/${code}/revoke`));
const replace = (code) => api.admin.post(`/certificates/${code}/replace`);
const statusesOf = async ({ id }) =>
  (await bodyOf(api.viewer.get(`/students/${id}/certificates`))).items.map(({ status }) => status);

const certified = async (fullName = 'Awa Sy', fields) => {
  const course = await endedCourse(api.make, { [fullName]: 'p' }, fields);
  const [{ code }] = await issue(course);
  return { course, code, student: course.students[0] };
};

beforeEach(() => api.admin.put('/settings', ISSUER));

describe('issuing', () => {
  it('gives a code to each who completed, and the same codes to all who ask again', async () => {
    const course = await endedCourse(api.make, { Awa: 'pp', Binta: 'pe', Coumba: 'pp' });
    const [items, ...repeats] = await Promise.all([issue(course), issue(course), issue(course)]);
    const code = expect.stringMatching(/^[0-9A-Z]{4}(-[0-9A-Z]{4}){3}$/);
    expect(items).toEqual([0, 2].map((index) => ({ studentId: course.students[index].id, code })));
    expect(repeats).toEqual([items, items]);
  });

  it.each([
    ['p', day(0), 'course_not_ended'],
    ['', day(-1), 'course_without_sessions'],
  ])('is refused with marks %j and an end on %s', async (marks, endDate, code) => {
    const { id } = await endedCourse(api.make, { Awa: marks }, { endDate });
    expect(await api.clerk.post(`/courses/${id}/certificates`)).toMatchObject({ status: 409, body: { code } });
  });

  it('adds a second course’s certificate to the first, and leaves the upload slot empty', async () => {
    const { student } = await certified();
    const second = await api.make.course({ endDate: day(-1), students: [student] });
    await api.make.session(second, day(-1), [student], ['present']);
    await issue(second);
    expect(await statusesOf(student)).toEqual(['valid', 'valid']);
    expect((await bodyOf(api.clerk.get(`/students/${student.id}`))).documents).toEqual([]);
  });

  it('ends when the course is archived, as does replacing, while printing and revoking remain', async () => {
    const { course, code } = await certified();
    await bodyOf(api.clerk.post(`/courses/${course.id}/archive`));
    for (const refused of [api.clerk.post(`/courses/${course.id}/certificates`), replace(code)])
      expect(await refused).toMatchObject({ status: 409, body: { code: 'course_archived' } });
    expect(await pagesOf(print(course))).toEqual([expect.stringContaining(code)]);
    await revoke(code);
    expect((await verify(code)).body.valid).toBe(false);
  });
});

describe('a certificate', () => {
  it('keeps its facts through later edits', async () => {
    const { course, code, student } = await certified('Awa Sy', { title: 'Fumage' });
    const printed = await pagesOf(print(course));
    await bodyOf(api.clerk.put(`/students/${student.id}`, { ...student, fullName: 'Awa Sall' }));
    await bodyOf(api.clerk.put(`/courses/${course.id}`, { ...course, title: 'Salage' }));
    await bodyOf(api.admin.put('/settings', { organisationName: 'Autre', signatoryName: 'Oumar Ba' }));
    expect(await pagesOf(print(course))).toEqual(printed);
    expect((await verify(code)).body).toMatchObject({ valid: true, fullName: 'Awa Sy', courseTitle: 'Fumage' });
    expect(await statusesOf(student)).toEqual(['outdated']);
  });

  it.each([
    ['kind', async () => 'rehabilitation'],
    ['villageId', async () => (await api.make.place(['Gorgol', 'Kaédi', 'Djéol', 'Guiraye'])).village.id],
    ['specialtyId', async () => (await bodyOf(api.admin.post('/specialties', { name: 'Smoking' }))).id],
  ])('is outdated by a corrected %s of its course, until it is replaced', async (field, corrected) => {
    const { course, code, student } = await certified();
    await bodyOf(api.clerk.put(`/courses/${course.id}`, { ...course, [field]: await corrected() }));
    expect(await statusesOf(student)).toEqual(['outdated']);
    await bodyOf(replace(code));
    expect(await statusesOf(student)).toEqual(['valid', 'revoked']);
  });

  it('is outdated when the village that it prints is respelt, but not when that gains a translation', async () => {
    const { village } = await api.make.place(['Brakna', 'Boghé', 'Dar el Barka', 'Wotie']);
    const { student } = await certified('Awa Sy', { villageId: village.id });
    const translated = await bodyOf(api.admin.put(`/regions/${village.id}`, { ...village, nameAr: 'ووتي' }));
    expect(await statusesOf(student)).toEqual(['valid']);
    await bodyOf(api.admin.put(`/regions/${village.id}`, { ...translated, name: 'Wothie' }));
    expect(await statusesOf(student)).toEqual(['outdated']);
  });

  it('is flagged and left out of the print run while late marks undo the completion', async () => {
    const { course, code, student } = await certified();
    await api.make.session(course, day(-2), [student], ['absent']);
    expect([await statusesOf(student), await issue(course)]).toEqual([['flagged'], []]);
    expect((await verify(code)).body.valid).toBe(true);
    expect((await replace(code)).body.code).toBe('not_completed');

    await api.clerk.delete(`/courses/${course.id}/attendance`, { sessionDate: day(-2) });
    expect(await issue(course)).toEqual([{ studentId: student.id, code }]);
  });

  it('stays revoked when a clerk issues or prints again', async () => {
    const { course, code } = await certified();
    expect((await api.clerk.post(`/certificates/${code}/revoke`)).status).toBe(403);
    await revoke(code);
    expect(await issue(course)).toEqual([]);
    expect((await api.clerk.post(`/certificates/${code}/replace`)).status).toBe(403);
    expect((await print(course)).body.code).toBe('no_certificates');
    expect((await api.clerk.get(`/certificates/${code}/certificate.pdf`)).body.code).toBe('certificate_revoked');
  });

  it('is replaced once, under a new code, to correct a name', async () => {
    const { course, code, student } = await certified('Awa Si');
    await api.clerk.put(`/students/${student.id}`, { ...student, fullName: 'Awa Sy' });
    const [fresh, repeat] = await Promise.all([bodyOf(replace(code)), bodyOf(replace(code))]);
    expect([repeat, ...(await issue(course))]).toEqual([fresh, fresh]);
    expect((await verify(fresh.code)).body).toMatchObject({ valid: true, fullName: 'Awa Sy' });
    expect((await verify(code)).body).toMatchObject({ valid: false, fullName: 'Awa Si' });
  });

  it('must be revoked before its enrollment or its course goes, and then outlives both', async () => {
    const { course, code, student } = await certified();
    const removals = [`/courses/${course.id}/enrollments/${student.id}`, `/courses/${course.id}`];
    for (const path of removals) expect((await api.clerk.delete(path)).body.code).toBe('certificate_not_revoked');
    await revoke(code);
    for (const path of removals) await bodyOf(api.clerk.delete(path));
    expect(await statusesOf(student)).toEqual(['revoked']);
    expect((await verify(code)).body.valid).toBe(false);
  });

  it('survives a merge beside the other record’s, and only the one with the kept name is printed', async () => {
    const course = await endedCourse(api.make, { 'Awa Si': 'p', 'Awa Sy': 'p' });
    const [moved, kept] = await issue(course);
    const pair = `/duplicates/${kept.studentId}/${moved.studentId}`;
    const { version } = await bodyOf(api.admin.get(pair));
    await bodyOf(api.admin.post(`${pair}/merge`, { version, choices: { fullName: 'kept' } }));
    expect(await issue(course)).toEqual([kept]);
    for (const { code } of [moved, kept]) expect((await verify(code)).body.valid).toBe(true);
  });

  it('is erased with its student, from history too', async () => {
    const { code, student } = await certified('Zeinabou Erased');
    await revoke(code);
    await bodyOf(api.clerk.delete(`/students/${student.id}`));
    expect((await verify(code)).status).toBe(404);
    expect(await tableText(api, ['history'])).not.toContain('Zeinabou');
  });
});

describe('the PDF', () => {
  it('waits for the public address', async () => {
    const { course } = await certified();
    await api.admin.put('/settings', { publicUrl: null });
    expect(await print(course)).toMatchObject({ status: 409, body: { code: 'public_url_required' } });
  });

  it('has a page for each holder, worded for their gender in Arabic and French', async () => {
    const course = await endedCourse(api.make, { 'Awa Sy': 'p', 'Oumar Ba': 'p' });
    await api.clerk.put(`/students/${course.students[1].id}`, { ...course.students[1], gender: 'male' });
    await issue(course);
    const [hers, his, ...others] = await pagesOf(print(course, 'ar'));
    for (const words of ['Awa Sy', 'l’apprenante', 'المتدربة', 'أكملت', ...Object.values(ISSUER)])
      expect(hers).toContain(words);
    expect(his).toContain('Oumar Ba');
    expect(his).not.toMatch(/apprenante|المتدربة|أكملت/);
    expect(others).toEqual([]);
  });

  it('prints one certificate alone, in English', async () => {
    const { code } = await certified();
    const pages = await pagesOf(api.viewer.get(`/certificates/${code}/certificate.pdf`, { lang: 'en' }));
    expect(pages).toEqual([expect.stringContaining('has completed the training course')]);
  });

  it('keeps the longest texts on one page, and markup as text', async () => {
    await api.admin.put('/settings', { organisationName: 'Office '.repeat(21), signatoryTitle: 'Chef '.repeat(30) });
    const { course } = await certified('#pagebreak() *Awa* '.repeat(5), { title: 'Transformation '.repeat(13) });
    expect(await pagesOf(print(course))).toEqual([expect.stringContaining('#pagebreak() *Awa*')]);
  });
});
