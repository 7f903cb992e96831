import { STUDENT_COLUMNS } from '../../../../common/rules/imports.js';
import { studentSchema } from '../../../../common/rules/students.js';
import { tryRules } from '../plans/findings.js';

/** The columns whose cells name one of a set of values, which the user can match. */
export const CHOSEN_COLUMNS = ['gender', ...STUDENT_COLUMNS.filter(({ list }) => list).map(({ column }) => column)];

const [typedSchema, chosenSchema] = [
  studentSchema.omit([...CHOSEN_COLUMNS, 'answers']),
  studentSchema.pick(CHOSEN_COLUMNS),
];
const FIELD_OF = Object.fromEntries(STUDENT_COLUMNS.map(({ column, field }) => [column, field]));

const valuesOf = (readings) => {
  const values = {};
  for (const name in readings) values[name] = readings[name].value;
  return values;
};

/** Gives a function that puts a row's readings through the form's own rules, and gives its `fields` and `faults`. */
export const studentChecker = (today) => {
  // The rules are most of the work, and rows share a few sets of choices. Any village of the register is as good as another.
  const verdicts = new Map();
  const checkChosen = (values) => {
    const key = [values.gender, !values.villageId, values.specialtyId, values.extraSpecialtyId].join();
    if (!verdicts.has(key)) verdicts.set(key, tryRules(chosenSchema, values).fieldCodes);
    return verdicts.get(key);
  };

  return (typed, chosen) => {
    const faults = [];
    const noteFaults = (readings, fieldCodes) => {
      for (const name in readings) {
        // A cell that could not be read keeps its own cause.
        const { code = fieldCodes?.[name], values, field = FIELD_OF[name] } = readings[name];
        if (code) faults.push({ code, values, field });
      }
    };
    const { values = {}, fieldCodes } = tryRules(typedSchema, valuesOf(typed), { today });
    const choices = valuesOf(chosen);
    noteFaults(typed, fieldCodes);
    noteFaults(chosen, checkChosen(choices));
    return { fields: Object.assign(values, choices), faults };
  };
};
