import { object } from 'yup';
import { ANSWERS_AS_STORED } from './answers.js';

// What follows from one record's description. `index.js` says what a description holds.

export const ANCESTRY = ['stateId', 'departmentId', 'municipalityId'];
export const MARK_COUNTS = ['presentCount', 'absentCount', 'excusedCount'];

/** The names of the fields whose description passes `test`. */
export const fieldsWhere = ({ fields }, test) => Object.keys(fields).filter((name) => test(fields[name]));

/** The fields that the record's own form holds. */
export const formFields = (record) => fieldsWhere(record, ({ rule }) => rule);

export const schemaOf = (record) =>
  object(Object.fromEntries(formFields(record).map((name) => [name, record.fields[name].rule])));

const AS_JSON = { store: JSON.stringify, read: JSON.parse };
const CONVERSIONS = { boolean: { store: Number, read: Boolean }, array: AS_JSON, object: AS_JSON };

const convert = (direction, field, value) => {
  if (field?.about) return ANSWERS_AS_STORED[direction](value);
  const conversion = CONVERSIONS[field?.type ?? field?.rule?.type];
  return conversion && value != null ? conversion[direction](value) : value;
};

/** Checked values as the table stores them, with the record's search keys. */
export const toColumns = ({ fields, searchKeys }, values) => {
  const columns = {};
  for (const name in fields) if (name in values) columns[name] = convert('store', fields[name], values[name]);
  for (const name in searchKeys) columns[name] = searchKeys[name](values);
  return columns;
};

/** Gives the function that turns a stored row into what the API and the screens get. */
export const presenterOf = ({ fields, automatic = [] }) => {
  const names = [...Object.keys(fields), ...automatic];
  return (row) => {
    const shown = {};
    for (const name of names) shown[name] = convert('read', fields[name], row[name]);
    return shown;
  };
};
