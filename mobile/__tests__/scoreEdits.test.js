import { faultyFields, recordsOf, withNewerScores, withScore } from '../components/results/scoreEdits';

const AWA = { studentId: 'awa', scoreBefore: 7, scoreAfter: null };

it('keeps the score that was on screen when typing began, whatever a pull brings later', () => {
  const pulled = { ...AWA, scoreBefore: 9 };
  const edits = withScore(withScore({}, AWA, 'scoreBefore', '1'), pulled, 'scoreBefore', '12');
  expect(recordsOf(edits, [pulled])).toEqual([{ studentId: 'awa', scoreBefore: '12', seen: { scoreBefore: 7 } }]);
  expect(withNewerScores(edits, [pulled]).awa).toMatchObject({ scoreBefore: '12', seen: { scoreBefore: 9 } });
});

it('sends nothing for a student who has left the roll', () => {
  expect(recordsOf(withScore({}, AWA, 'scoreAfter', '15'), [{ studentId: 'binta' }])).toEqual([]);
});

it.each([
  ['', []],
  ['12,', []],
  ['١٢٫٥', []],
  ['101', ['scoreAfter']],
  ['abs', ['scoreAfter']],
])('finds in a typed %j the faults %j', (typed, faults) => {
  expect(faultyFields(withScore({}, AWA, 'scoreAfter', typed).awa)).toEqual(faults);
});
