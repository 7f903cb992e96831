import { bodyOf } from '../../dev/apiClient.js';
import { day } from '../../dev/records.js';
import { addQuestions } from './support/askedRegister.js';
import { backendPerFile } from './support/backend.js';
import { tableText } from './support/tableText.js';

const api = backendPerFile();
let livelihood, disability, household, boat;

beforeAll(async () => ({ livelihood, disability, household, boat } = await addQuestions(api.admin)));

const answering = async (answers) => (await api.make.students(1, { answers }))[0];
const edit = ({ id, updatedAt }, body) => api.clerk.put(`/students/${id}`, { updatedAt, ...body });
const ask = (question) => api.admin.post('/questions', { about: 'student', type: 'yesNo', ...question });
const reread = ({ id }) => bodyOf(api.admin.get(`/questions/${id}`));
const change = async (question, body) =>
  api.admin.put(`/questions/${question.id}`, { updatedAt: (await reread(question)).updatedAt, ...body });

describe('answers', () => {
  it('are cleaned by their question, kept when an edit leaves them out, and taken back by null', async () => {
    const student = await answering({ [household.id]: '٧', [boat.id]: '  Jaam  ', [disability.id]: false });
    expect(student.answers).toEqual({ [household.id]: 7, [boat.id]: 'Jaam', [disability.id]: false });

    const phoned = await bodyOf(edit(student, { phone: '22334455' }));
    expect(phoned.answers).toEqual(student.answers);
    const { answers } = await bodyOf(edit(phoned, { answers: { [boat.id]: null, [livelihood.id]: 'trade' } }));
    expect(answers).toEqual({ [household.id]: 7, [livelihood.id]: 'trade', [disability.id]: false });
  });

  it('are refused, each on its own field, when they don’t fit', async () => {
    const student = await answering({});
    const faultsOf = async (answers) => (await edit(student, { answers }).expect(400)).body.fieldCodes;
    const unfit = { [livelihood.id]: 'mining', [disability.id]: 'perhaps', [household.id]: 'ten' };
    expect(await faultsOf({ ...unfit, [boat.id]: 'x'.repeat(301) })).toEqual({
      [`answers.${livelihood.id}`]: 'invalid',
      [`answers.${disability.id}`]: 'invalid',
      [`answers.${household.id}`]: 'answer_number',
      [`answers.${boat.id}`]: 'too_long',
    });
    const stranger = crypto.randomUUID();
    expect(await faultsOf({ [stranger]: true })).toEqual({ [`answers.${stranger}`]: 'missing_questions' });
    for (const answers of ['yes', [true], { size: 3 }, { [boat.id]: { name: 'Jaam' } }])
      expect(await faultsOf(answers)).toEqual({ answers: 'invalid' });
  });

  it('of two clerks clash only when they answer one question differently', async () => {
    const seen = await answering({ [household.id]: 4 });
    await bodyOf(edit(seen, { seen, answers: { [disability.id]: true } }));
    await bodyOf(edit(seen, { seen, phone: '22000000' }));
    await bodyOf(edit(seen, { seen, answers: { [household.id]: 5, [disability.id]: true } }));
    const { body } = await edit(seen, { seen, answers: { [disability.id]: false } }).expect(409);
    expect(body.current).toMatchObject({ phone: '22000000', answers: { [household.id]: 5, [disability.id]: true } });
  });

  it('filter the students, where a visit’s question goes by the latest visit that asked it', async () => {
    const [canoe, earns] = [
      await bodyOf(ask({ name: 'Canoe' })),
      await bodyOf(ask({ about: 'followUp', name: 'Earns' })),
    ];
    const students = [
      await answering({ [canoe.id]: true }),
      await answering({ [canoe.id]: false }),
      await answering({}),
    ];
    const course = await api.make.course({ students, startDate: day(-9), endDate: day(-5) });
    for (const [student, ago, answer] of [
      [0, 3, true],
      [0, 2, false],
      [1, 2, true],
      [1, 1, null],
    ]) {
      const visit = {
        studentId: students[student].id,
        courseId: course.id,
        visitDate: day(-ago),
        outcome: 'interviewed',
      };
      await bodyOf(api.clerk.post('/follow-ups', { ...visit, answers: { [earns.id]: answer } }));
    }
    const found = async (answer) => {
      const { items } = await bodyOf(api.viewer.get('/students', { answer, courseId: course.id }));
      return items.map(({ id }) => students.findIndex((student) => student.id === id));
    };
    const groupsOf = ({ id }) => Promise.all([true, false, 'notAsked'].map((value) => found(`${id}:${value}`)));
    expect(await groupsOf(canoe)).toEqual([[0], [1], [2]]);
    expect(await groupsOf(earns)).toEqual([[1], [0], [2]]);
    expect(await found(`${canoe.id}:true,${earns.id}:true`)).toEqual([]);
    for (const answer of [`${canoe.id}:maybe`, `${household.id}:4`, 'yes'])
      await api.clerk.get('/students', { answer }).expect(400);
    await change(earns, { retired: true });
  });

  it('are united by a merge, which asks about each that differs, and erased with the student', async () => {
    const kept = await answering({ [household.id]: 4, [disability.id]: false });
    const other = await answering({ [household.id]: 6, [boat.id]: 'Ndeye Fatou' });
    const pair = `/duplicates/${kept.id}/${other.id}`;
    const { clashes, version } = await bodyOf(api.admin.get(pair));
    expect(clashes.filter(({ key }) => key.startsWith('answers'))).toMatchObject([
      { key: `answers.${household.id}`, kept: 4, other: 6 },
    ]);
    const choices = Object.fromEntries(clashes.map(({ key }) => [key, 'other']));
    const { answers } = await bodyOf(api.admin.post(`${pair}/merge`, { version, choices }));
    expect(answers).toEqual({ [household.id]: 6, [disability.id]: false, [boat.id]: 'Ndeye Fatou' });

    await api.clerk.delete(`/students/${kept.id}`).expect(204);
    expect(await tableText(api, ['students', 'history', 'storedAnswers'])).not.toContain('Ndeye Fatou');
  });
});

describe('a question', () => {
  it('is deleted while unanswered, and comes back retired for an answer that was on its way', async () => {
    const { id } = await bodyOf(ask({ name: 'Owns a net', sensitive: true }));
    await api.admin.delete(`/questions/${id}`).expect(204);
    await api.admin.get(`/questions/${id}`).expect(404);
    await ask({ name: 'Owns a net' }).expect(201);
    await edit(await answering({}), { answers: { [id]: 'perhaps' } }).expect(400);
    await api.admin.get(`/questions/${id}`).expect(404);

    const answers = { [id]: true, [household.id]: 3 };
    expect((await answering(answers)).answers).toEqual(answers);
    expect(await reread({ id })).toMatchObject({ name: 'Owns a net (2)', sensitive: true, retired: true });
  });

  it('gets back a deleted choice in the same way, even after its own deletion', async () => {
    const choices = ['Net', 'Line', 'Trap'].map((name) => ({ name }));
    const tackle = await bodyOf(ask({ name: 'Tackle', type: 'choice', choices }));
    const [net, ...deleted] = tackle.choices;
    expect((await change(tackle, { choices: [net] })).body.choices).toEqual([net]);
    await api.admin.delete(`/questions/${tackle.id}`).expect(204);

    for (const { id } of deleted) expect((await answering({ [tackle.id]: id })).answers).toEqual({ [tackle.id]: id });
    expect((await reread(tackle)).choices).toEqual([net, ...deleted.map((choice) => ({ ...choice, retired: true }))]);
  });

  it('is retired once answered, as its choices are, and keeps its type', async () => {
    const choices = [{ name: 'Canoe' }, { name: 'Cart' }, { name: 'Bicycle' }];
    const transport = await bodyOf(ask({ name: 'Transport', type: 'choice', choices }));
    const [canoe, cart] = transport.choices;
    const student = await answering({ [transport.id]: canoe.id });

    expect((await change(transport, { type: 'text' })).body.fieldCodes).toEqual({ type: 'question_answered' });
    expect((await change(transport, { choices: [cart] })).body.choices).toEqual([cart, { ...canoe, retired: true }]);
    await api.admin.delete(`/questions/${transport.id}`).expect(204);
    expect((await reread(transport)).retired).toBe(true);
    expect((await bodyOf(edit(student, { phone: '22000001' }))).answers).toEqual(student.answers);
  });

  it('needs a name of its own and distinct choices, and swaps places with another', async () => {
    const codeOf = async (question) => (await ask(question)).body.code;
    expect(await codeOf({ name: 'handicap' })).toBe('name_taken');
    expect(await codeOf({ name: 'Gear', type: 'choice' })).toBe('choices_needed');
    expect(await codeOf({ name: 'Gear', type: 'choice', choices: [{ name: 'Net' }, { name: 'net' }] })).toBe(
      'choice_repeated',
    );
    await change(household, { position: livelihood.position });
    const { items } = await bodyOf(api.viewer.get('/questions', { about: 'student', pageSize: 4 }));
    expect(items.map(({ id }) => id)).toEqual([household, disability, livelihood, boat].map(({ id }) => id));
  });

  it('is one of 20 at most that are asked on a form', async () => {
    const aboutVisits = (number) => ask({ about: 'followUp', name: `Question ${number}` });
    const first = await bodyOf(aboutVisits(1));
    for (let number = 2; number <= 20; number++) await bodyOf(aboutVisits(number));
    expect((await aboutVisits(21)).body.code).toBe('too_many_questions');
    await change(first, { retired: true });
    await aboutVisits(21).expect(201);
    expect((await change(first, { retired: false })).body.code).toBe('too_many_questions');
  });
});
