import { readdir } from 'node:fs/promises';
import { bodyOf } from '../../dev/apiClient.js';
import { day } from '../../dev/records.js';
import { attachDocument } from '../../dev/sampleFiles.js';
import { documentsDir } from '../services/storage/fileStore.js';
import { backendPerTest } from './support/backend.js';
import { bytesOf } from './support/files.js';
import { tableText } from './support/tableText.js';

const api = backendPerTest();
let kept, other;

const read = (path, query) => bodyOf(api.admin.get(path, query));
const pair = () => `/duplicates/${kept.id}/${other.id}`;
const merge = async (choices, path = pair()) =>
  api.admin.post(`${path}/merge`, { version: (await read(path)).version, choices });
const pdf = (text) => Buffer.from(`%PDF-1.4\n${text}\n%%EOF`);
const upload = (student, kind, text) => bodyOf(attachDocument(api.clerk, student, kind, pdf(text)));

beforeEach(async () => {
  kept = await api.make.student({ fullName: 'Mohamed Ould Ahmed', gender: 'male', birthDate: '1994' });
  other = await api.make.student({ fullName: 'Med Ahmed', gender: 'male', nationalId: '0042' });
});

describe('likely matches', () => {
  it('are found for a person half typed, and leave out their own record', async () => {
    const typed = { fullName: 'Mohammed Ahmed', villageId: kept.villageId };
    expect((await read('/likely-matches', typed)).total).toBe(2);
    expect((await read('/likely-matches', { ...typed, studentId: kept.id })).items).toMatchObject([{ id: other.id }]);
    expect((await read('/likely-matches', { fullName: typed.fullName })).total).toBe(0);
    expect((await read('/likely-matches', { fullName: 'Someone Else', nationalId: '٠٠٤٢' })).items).toMatchObject([
      { id: other.id },
    ]);
  });

  it('are listed in pairs until dismissed', async () => {
    expect((await read('/duplicates')).total).toBe(1);
    await api.admin.post(`${pair()}/dismiss`).expect(204);
    await api.admin.post(`/duplicates/${other.id}/${kept.id}/dismiss`).expect(204);
    expect((await read('/duplicates')).total).toBe(0);
    expect((await read('/duplicates', { dismissed: true })).total).toBe(1);
    expect((await read(pair())).dismissed).toBe(true);

    await api.admin.delete(`${pair()}/dismiss`).expect(204);
    expect((await read('/duplicates')).total).toBe(1);
  });

  it('are found in another village by a phone with its country code, or by the day of birth', async () => {
    const villageId = (await api.make.place(['A', 'B', 'C', 'D'])).village.id;
    await api.make.student({ fullName: 'Vatimetou Vall', birthDate: '1980', phone: '22246001122' });
    await api.make.student({ fullName: 'Khadijetou Ba', birthDate: '1970-02-03' });
    expect((await read('/duplicates')).total).toBe(1);
    for (const typed of [
      { fullName: 'Fatimetou Fall', birthDate: '1981', phone: '46001122', villageId },
      { fullName: 'خديجة با', birthDate: '1970-02-03', villageId },
    ]) {
      expect((await read('/likely-matches', typed)).total).toBe(1);
      await api.make.student(typed);
    }
    expect((await read('/duplicates')).total).toBe(3);
  });

  it('come after the pairs that a clerk has flagged, which follow a merge and end with a dismissal', async () => {
    const third = await api.make.student({ fullName: 'Dah Sy', gender: 'male' });
    await api.clerk.post(`/duplicates/${third.id}/${other.id}/flag`).expect(204);
    expect((await read('/duplicates')).items).toMatchObject([{ flagged: true }, { flagged: false }]);
    await bodyOf(merge({ fullName: 'kept' }));
    expect((await read('/duplicates')).items).toMatchObject([{ first: { id: kept.id }, second: { id: third.id } }]);
    expect((await read(`/students/${other.id}`)).id).toBe(kept.id);
    await api.admin.post(`/duplicates/${kept.id}/${third.id}/dismiss`).expect(204);
    expect((await read('/duplicates')).total).toBe(0);
  });

  it('are pointed out in an import’s preview, which still adds them', async () => {
    const rows = [
      'Name,Gender,Birth date,Village,Specialty',
      ...['Mohammed Ahmed,M', 'Awa Diallo,F', 'Awa Jallo,F'].map((who) => `${who},1995,Breun,Net mending`),
    ];
    const preview = await bodyOf(
      api.clerk.post('/imports/students?preview=true').attach('file', Buffer.from(rows.join('\n')), 'list.csv'),
    );
    expect(preview).toMatchObject({
      created: 3,
      likely: [
        { row: 2, match: { id: expect.any(String) } },
        { row: 4, match: { row: 3 } },
      ],
    });
  });
});

describe('a merge', () => {
  it('keeps what only one record has, and asks where they clash', async () => {
    const [shared, own] = [
      await api.make.course({ students: [kept, other] }),
      await api.make.course({ students: [other], endDate: day(-1) }),
    ];
    await api.make.session(shared, day(-2), [kept, other], ['absent', 'present']);
    const records = [
      { studentId: kept.id, status: 'absent', marked: false },
      { studentId: other.id, status: 'excused' },
    ];
    await api.clerk.put(`/courses/${shared.id}/attendance`, { sessionDate: day(-1), records }).expect(200);
    await api.make.session(own, day(-1), [other], ['present']);
    await api.clerk.post(`/courses/${own.id}/archive`).expect(200);
    await Promise.all([
      upload(kept, 'undertaking', 'first'),
      upload(other, 'undertaking', 'second'),
      upload(other, 'certificate', 'only'),
    ]);

    const { clashes } = await read(pair());
    expect(clashes.map(({ field }) => field)).toEqual(['fullName', 'document', 'status']);
    expect((await merge({ fullName: 'kept' })).body.code).toBe('merge_undecided');
    await bodyOf(merge({ fullName: 'kept', [clashes[1].key]: 'other', [clashes[2].key]: 'other' }));

    expect(await read(`/students/${kept.id}`)).toMatchObject({
      fullName: 'Mohamed Ould Ahmed',
      nationalId: '0042',
      birthDate: '1994-03-25',
      birthYearOnly: false,
      presentCount: 2,
      absentCount: 0,
      excusedCount: 1,
      enrollments: [{}, {}],
    });
    expect(await read(`/courses/${shared.id}`)).toMatchObject({ enrolledCount: 1, attendanceRate: 100 });
    expect((await read('/dashboard')).students).toBe(1);
    expect(await bytesOf(api.clerk.get(`/students/${kept.id}/documents/undertaking`))).toEqual(pdf('second'));
    expect(await bytesOf(api.clerk.get(`/students/${kept.id}/documents/certificate`))).toEqual(pdf('only'));
    expect(await readdir(documentsDir(api.site))).toHaveLength(2);
  });

  it('is refused for one record with itself, or when either changed after they were compared', async () => {
    const { version } = await read(pair());
    await api.admin.post(`/duplicates/${kept.id}/${kept.id}/merge`, { version }).expect(400);
    await upload(other, 'undertaking', 'late');
    expect((await api.admin.post(`${pair()}/merge`, { version, choices: { fullName: 'kept' } })).body.code).toBe(
      'updated_elsewhere',
    );
  });

  it('redirects writes that still name the old record, through a second merge too', async () => {
    const last = await api.make.student({ fullName: kept.fullName, gender: 'male' });
    await bodyOf(merge({ fullName: 'kept' }));
    await bodyOf(merge({}, `/duplicates/${last.id}/${kept.id}`));

    const course = await api.make.course({ students: [other] });
    await api.make.session(course, day(0), [other], ['present']);
    expect((await read(`/students/${last.id}`)).presentCount).toBe(1);
    expect(
      (await api.clerk.put(`/students/${other.id}`, { ...other, phone: '22000001' }).expect(409)).body.current.id,
    ).toBe(last.id);
  });

  it('keeps a certificate valid, and erases the past of both records with the student', async () => {
    const course = await api.make.course({ students: [other], endDate: day(-1) });
    await api.make.session(course, day(-1), [other], ['present']);
    await api.admin.put('/settings', { publicUrl: 'https://sanara.example.org' }).expect(200);
    const [{ code }] = (await bodyOf(api.clerk.post(`/courses/${course.id}/certificates`))).items;
    await bodyOf(merge({ fullName: 'kept' }));

    expect((await bodyOf(api.nobody.get(`/certificates/${code}`))).valid).toBe(true);
    expect((await bodyOf(api.clerk.post(`/courses/${course.id}/certificates`))).items).toMatchObject([
      { studentId: kept.id, code },
    ]);
    expect(JSON.stringify(await read(`/students/${kept.id}/history`))).toContain('Med Ahmed');

    await api.clerk.delete(`/students/${kept.id}`).expect(204);
    expect(await tableText(api, ['history'])).not.toContain('Ahmed');
  });
});
