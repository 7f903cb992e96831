import { LANGUAGES, translator } from '../../common/locales/index.js';
import { UNDERTAKING_SETTINGS } from '../../common/rules/undertakings.js';
import { bodyOf } from '../../dev/apiClient.js';
import { backendPerTest } from './support/backend.js';
import { bytesOf, pdfPages, pdfText } from './support/files.js';

const api = backendPerTest();
let course, students;
const paper = (name, query) => api.clerk.get(`/courses/${course.id}/${name}.pdf`, query);

beforeEach(async () => {
  students = [
    await api.make.student({ fullName: 'Awa {village} Sy', nationalId: '7788990011', phone: '22334455' }),
    await api.make.student({ fullName: 'Oumar Ba', gender: 'male', birthDate: '1980' }),
  ];
  course = await api.make.course({ title: 'Fumage', startDate: '2026-03-01', endDate: '2026-03-09', students });
});

describe('the sign-in sheet', () => {
  it('lists the roll and has room for walk-ins, but shows no phone or national ID', async () => {
    const text = await pdfText(await bytesOf(paper('sign-in-sheet')));
    expect(text).toMatch(/Fumage.*1 Awa \{village\} Sy Breun Female.*2 Oumar Ba.*Not on the list/);
    expect(text).not.toMatch(/7788990011|22334455/);
  });

  it('names the course and the date on every page, has the teacher sign each, and asks a walk-in’s birth year', async () => {
    const many = await Promise.all(Array.from({ length: 22 }, () => api.make.student()));
    course = await api.make.course({ title: 'Fumage', capacity: 30, students: many });
    const pages = await pdfPages(await bytesOf(paper('sign-in-sheet')));
    expect(pages.length).toBeGreaterThan(1);
    for (const page of pages) expect(page).toMatch(/Fumage.*Session date.*Full name.*Teacher’s signature/);
    expect(pages.at(-1)).toContain('Birth year');
  });

  it('tells namesakes apart as the roll, the results and the course report do', async () => {
    const namesakes = [];
    for (const more of [{ birthDate: '1975' }, { nationalId: '7788990123' }, {}])
      namesakes.push(await api.make.student({ fullName: 'Ahmed Ould Sidi', birthDate: '1990', ...more }));
    course = await api.make.course({ students: [...namesakes, students[1]] });
    for (const name of ['sign-in-sheet', 'report'])
      expect(await pdfText(await bytesOf(paper(name)))).toMatch(
        /Sidi[ ·]+1975.*Sidi[ ·]+1990 · (…|\.{3})123 · #1.*Sidi[ ·]+1990 · #2.*Oumar Ba [^·]/,
      );

    const listed = async (list, query) =>
      (await bodyOf(api.clerk.get(`/courses/${course.id}/${list}`, query))).items.map(({ namesake }) => namesake);
    expect(await listed('results')).toMatchObject([{ birthDate: '1975-07-01' }, { number: 1 }, { number: 2 }, null]);
    expect(await listed('enrollments', { pageSize: 1 })).toEqual([{ birthDate: '1975-07-01', birthYearOnly: true }]);
  });

  it('prints for a course with nobody enrolled, unlike the undertakings', async () => {
    course = await api.make.course();
    expect(await pdfText(await bytesOf(paper('sign-in-sheet', { lang: 'fr' })))).toContain('Personnes non inscrites');
    expect((await paper('undertakings')).body.code).toBe('nobody_enrolled');
  });
});

describe('undertakings', () => {
  it.each(LANGUAGES)('have a default text in %s, which an administrator can save as their own', async (lang) => {
    const pages = await pdfPages(await bytesOf(paper('undertakings', { lang })));
    expect(pages).toEqual([expect.stringContaining('7788990011'), expect.stringContaining('Oumar Ba')]);
    expect(pages[1]).toContain('Fumage');
    expect(pages[1]).not.toMatch(/[{}]/);
    await bodyOf(
      api.admin.put('/settings', { [UNDERTAKING_SETTINGS[lang]]: translator(lang)('paper.defaultUndertaking') }),
    );
  });

  it('fill the administrator’s text, and read neither it nor a name as markup', async () => {
    await api.admin.put('/settings', { undertakingFr: '#strong[Moi], { Nom } ({birth}), dès le {début}.' });
    expect(await pdfPages(await bytesOf(paper('undertakings', { lang: 'fr' })))).toEqual([
      expect.stringContaining('#strong[Moi], Awa {village} Sy (25 mars 1994), dès le 1er mars 2026.'),
      expect.stringContaining('Oumar Ba (1980)'),
    ]);
  });

  it('print for one enrolled student', async () => {
    const pages = await pdfPages(await bytesOf(paper('undertakings', { studentId: students[1].id })));
    expect(pages).toEqual([expect.stringContaining('Oumar Ba')]);
    const { headers } = await paper('undertakings', { studentId: students[1].id, lang: 'en' });
    const name = decodeURIComponent(headers['sanara-file-name']);
    expect(name).toMatch(new RegExp(`^Undertaking\\b.*${students[1].fullName}`));
    expect((await paper('undertakings', { studentId: (await api.make.student()).id })).body.code).toBe('not_enrolled');
  });

  it.each([
    ['placeholder_unknown', 'I, {nmae}'],
    ['placeholder_unknown', 'I, {constructor}'],
    ['undertaking_length', 'line\n'.repeat(61)],
    ['undertaking_length', 'x'.repeat(5001)],
  ])('refuse a text with %s', async (code, undertakingEn) => {
    expect((await api.admin.put('/settings', { undertakingEn })).body.fieldCodes).toEqual({ undertakingEn: code });
  });
});
