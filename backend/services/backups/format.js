import { createHash } from 'node:crypto';

// An archive is a ZIP file, encrypted whole once the site has a recovery key.
// Every later release must read what any release wrote, so a change here is a new FORMAT.
//
//   sanara.json               the header: format, migration level, each table's columns and size, the recovery key
//   records/TABLE/N.json      a batch of rows, each an array of values
//   documents/FILE_KEY        a document's bytes; a snapshot keeps them in a pool beside it instead
//   checksums.json            the SHA-256 of each of the above

export const FORMAT = 2;
export const HEADER = 'sanara.json';
export const CHECKSUMS = 'checksums.json';
export const DOCUMENTS = 'documents/';

export const recordsFolder = (table) => `records/${table}/`;

export const newChecksum = () => createHash('sha256');
