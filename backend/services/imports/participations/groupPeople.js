import { plainlyDifferent } from '../../../../common/rules/duplicates.js';
import { samePhone } from '../../../../common/rules/phones.js';
import { searchKey } from '../../../../common/rules/text.js';
import { changesOf } from '../students/recordChanges.js';

const clash = (first, second, areSame = Object.is) => Boolean(first && second) && !areSame(first, second);

const bornAlike = (first, second) => {
  const [one, other] = [first.fields, second.fields];
  if (!one.birthYearOnly && !other.birthYearOnly) return one.birthDate === other.birthDate;
  const yearsApart = Math.abs(one.birthDate.slice(0, 4) - other.birthDate.slice(0, 4));
  return yearsApart <= (first.otherBirths || second.otherBirths ? 1 : 0);
};

const isNamesake = (person, entry) =>
  !bornAlike(person, entry) ||
  clash(person.recordId, entry.recordId) ||
  clash(person.fields.nationalId, entry.fields.nationalId) ||
  clash(person.fields.phone, entry.fields.phone, samePhone);

/** Adds to a person what only a later row says of them. Gives whether that row also contradicts them. */
const fillIn = (person, entry, fieldsRead) => {
  const [own, { answers, ...given }] = [person.fields, entry.fields];
  for (const field in given) own[field] ??= given[field];
  for (const id in answers) own.answers[id] ??= answers[id];
  if (own.extraSpecialtyId === own.specialtyId) own.extraSpecialtyId = null;
  if (own.birthYearOnly && !given.birthYearOnly && bornAlike(person, entry)) {
    Object.assign(own, { birthDate: given.birthDate, birthYearOnly: false });
    person.otherBirths = undefined;
  }
  person.recordId ||= entry.recordId;
  // A row's specialty still goes to its course.
  return changesOf(entry, own, false, fieldsRead).some(({ field }) => field !== 'specialty');
};

/**
 * Finds the rows that are one person, by the rules that find a row in the register. Gives one entry for each person,
 * under the number of their first row, with all their `entries`.
 */
export const groupPeople = (entries, findings, { columns }) => {
  const fieldsRead = columns.map(({ field }) => field);
  const [people, byNumber, byName] = [[], new Map(), new Map()];
  for (const entry of entries) {
    const { row, fields } = entry;
    const { action, id } = findings.choiceFor(row);
    const holder = byNumber.get(fields.nationalId);
    if (holder && !id && (action === 'add' || plainlyDifferent(fields, holder.fields))) {
      const fault = { field: 'nationalId', code: 'id_repeated', values: { row: holder.row }, value: fields.nationalId };
      findings.fail(row, [fault]);
      continue;
    }

    const name = `${searchKey(fields.fullName)} ${fields.gender} ${fields.villageId}`;
    const bearers = byName.get(name) ?? byName.set(name, new Set()).get(name);
    let person = action !== 'add' && !id && (holder ?? [...bearers].find((bearer) => !isNamesake(bearer, entry)));
    if (!person) {
      person = { ...entry, fields: { ...fields, answers: { ...fields.answers } }, entries: [] };
      people.push(person);
    } else if (fillIn(person, entry, fieldsRead)) findings.notice('person_varies', row);
    person.entries.push(entry);
    bearers.add(person);
    if (fields.nationalId && !holder) byNumber.set(fields.nationalId, person);
  }
  return people;
};
