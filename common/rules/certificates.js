import { allNames } from '../records/reference.js';
import { latinDigits } from './text.js';

export const MAX_LOGO_BYTES = 2 * 1024 * 1024;
export const LOGO_TYPES = ['image/png', 'image/jpeg'];

// Crockford's base 32, which leaves out the letters that pass for digits. Sixteen of them hold 80 bits.
export const CODE_ALPHABET = '0123456789ABCDEFGHJKMNPQRSTVWXYZ';
export const CODE_LENGTH = 16;

/** A code as it is stored and printed, in groups of four, however it was typed. */
export const tidyCode = (typed) =>
  latinDigits(typed)
    .toUpperCase()
    .replace(/[^0-9A-Z]/g, '')
    .replace(/O/g, '0')
    .replace(/[IL]/g, '1')
    .replace(/.{4}(?=.)/g, '$&-');

const PRINTED_VALUES = ['fullName', 'gender', 'title', 'kind', 'startDate', 'endDate'];
const PRINTED_NAMES = ['specialty', 'place'];

/** True while no correction contradicts what a certificate says. A translation added since contradicts nothing. */
export const stillHolds = (printed, current) =>
  PRINTED_VALUES.every((fact) => printed[fact] === current[fact]) &&
  PRINTED_NAMES.every((fact) => allNames(printed[fact]).every((name) => allNames(current[fact]).includes(name)));

/**
 * Where an enrollment stands, given its certificates as `readCertificates` orders them.
 * Someone whose certificate was revoked is never `due`: only an administrator gives them another.
 */
export const standingOf = ({ archivedAt }, completed, [certificate]) => {
  if (certificate || !completed) return certificate?.status ?? null;
  return archivedAt ? 'unissued' : 'due';
};

/** The standings of those whom a course's print run includes. */
export const PRINTED_STANDINGS = ['valid', 'outdated'];
