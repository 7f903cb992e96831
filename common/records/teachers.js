import { array } from 'yup';
import { choice, flag, GENDERS, personName, phone, references, text } from '../rules/fields.js';
import { cleanLine, nameKeyOf, nameKeyOfAll } from '../rules/text.js';

export const TEACHER_ROLES = ['teacher', 'assistant'];

// A form gives one text with a qualification on each line.
const filledLines = (_, typed) => {
  const lines = typeof typed === 'string' ? typed.split('\n') : (typed ?? []);
  return Array.isArray(lines) ? lines.filter((line) => typeof line !== 'string' || cleanLine(line)) : lines;
};

const qualificationList = array(text().required())
  .transform(filledLines)
  .max(30)
  .test('length', 'line_length', (lines) => lines.every((line) => !(line?.length > 200)))
  .default([]);

export const teachers = {
  key: ['id'],
  nameField: 'name',
  seen: 'byAll',
  fields: {
    name: { rule: personName(), personal: true },
    gender: { rule: choice(GENDERS).required() },
    role: { rule: choice(TEACHER_ROLES).required() },
    phone: { rule: phone(), personal: true },
    specialtyIds: { rule: references(100), pointsAt: 'specialties' },
    qualifications: { rule: qualificationList },
    active: { rule: flag(true) },
  },
  automatic: ['id', 'updatedAt'],
  searchKeys: {
    nameKey: ({ name }) => nameKeyOf(name),
    qualificationsKey: ({ qualifications }) => nameKeyOfAll(qualifications),
  },
};
