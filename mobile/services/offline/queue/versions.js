import { sql } from 'kysely';
import { findRows } from '../../../../common/queries/rows.js';
import { survivorsOf } from '../../../../common/queries/students.js';
import { insertRows } from '../../../../common/writes/writer.js';
import { mapParts, partsOf, WRITE_KINDS } from './writeKinds.js';

// Until the server answers, a record that this device edited has a `local` version. For each such edit, `versions`
// keeps the version that it was made on (`base`) and the one in the reply (`server`). A form may hold any of the three.

/** Still an instant, but with more digits than the server ever gives. */
export const localVersion = (savedAt, position) => savedAt.replace('Z', `${position}Z`);

const scopeOf = ({ kind, input }) =>
  Object.fromEntries(WRITE_KINDS[kind].record.scope.map((column) => [column, input[column]]));

const scopeText = (write) => Object.values(scopeOf(write)).join('/');

/** Gives `subjectOf(part)`, which follows merges, and `editsOf(part)`: this device's edits of it, newest first. */
export const readEdits = async ({ db, owner }, write) => {
  const { record } = WRITE_KINDS[write.kind];
  if (!record) return { editsOf: () => [] };
  const rows = await findRows(db, 'versions', { owner, scope: scopeText(write) });
  const subjects = [...rows.map((row) => row.subject), ...partsOf(write).map((part) => part[record.subject])];
  const survivorOf = await survivorsOf(db, [...new Set(subjects)]);
  const edits = new Map(subjects.map((subject) => [survivorOf(subject), []]));
  for (const row of rows.sort((first, second) => second.id - first.id)) edits.get(survivorOf(row.subject)).push(row);

  const subjectOf = (part) => survivorOf(part[record.subject]);
  return { subjectOf, editsOf: (part) => edits.get(subjectOf(part)) };
};

/** The unbroken run of this device's edits that led to `version`, newest first. */
export const runUpTo = (edits, version) => {
  const run = [];
  for (const edit of edits) {
    const wanted = run.length > 0 ? run.at(-1).base : version;
    if (wanted && [edit.local, edit.server].includes(wanted)) run.push(edit);
  }
  return run;
};

const serverVersion = (edits, version) =>
  edits.reduce((known, edit) => (edit.local === known ? (edit.server ?? edit.base) : known), version);

const mapVersions = async (tx, write, translate) => {
  const { editsOf } = await readEdits(tx, write);
  return mapParts(write, (part) =>
    part.updatedAt ? { ...part, updatedAt: translate(editsOf(part), part.updatedAt) } : part,
  );
};

/** The input as the server must get it. */
export const withServerVersions = (tx, write) => mapVersions(tx, write, serverVersion);

/** The input as it is queued. Naming the earlier edit, not its reply, still holds if that edit must be sent again. */
export const withLocalVersions = (tx, write) =>
  mapVersions(tx, write, (edits, version) => edits.find((edit) => edit.server === version)?.local ?? version);

/**
 * The input as the copy must check it: a version is current if only this device has edited the record since.
 * A copy that is not complete may lack the record, so the latest edit stands in for it.
 */
export const withCopyVersions = async (tx, write, isComplete = true) => {
  const { record } = WRITE_KINDS[write.kind];
  if (!record || (record.table === 'students' && !write.input.updatedAt)) return write.input;
  const { editsOf, subjectOf } = await readEdits(tx, write);
  const stored = await findRows(tx.db, record.table, scopeOf(write));
  const shown = new Map(stored.map((row) => [row[record.subject], row.updatedAt]));

  return mapParts(write, (part) => {
    if (part.marked === false) return part;
    const seen = part.updatedAt ?? null;
    const current = isComplete ? shown.get(subjectOf(part)) : editsOf(part)[0]?.local;
    const isOwn = ({ base, local, server }) => [base, local, server ?? local].includes(seen);
    const isCurrent = runUpTo(editsOf(part), current).some(isOwn);
    return { ...part, updatedAt: isCurrent ? current : serverVersion(editsOf(part), seen) };
  });
};

export const noteEdits = async ({ db, owner }, write) => {
  const { record } = WRITE_KINDS[write.kind];
  if (!record) return;
  const edit = { owner, scope: scopeText(write), local: write.version };
  const rows = partsOf(write).map((part) => ({ ...edit, subject: part[record.subject], base: part.updatedAt ?? null }));
  await insertRows(db, 'versions', rows);
};

/** With no `reply`, forgets what the server had answered. */
export const noteReply = async ({ db, owner }, write, reply) => {
  const { record } = WRITE_KINDS[write.kind];
  if (!record) return;
  const answered = reply?.items ?? [{ ...write.input, updatedAt: reply?.updatedAt }];
  const versions = Object.fromEntries(answered.map((item) => [item[record.subject], item.updatedAt]));
  // The reply to an unmarked row may be someone else's mark, which this user has not seen.
  for (const part of partsOf(write)) if (part.marked === false) delete versions[part.studentId];
  await db
    .updateTable('versions')
    .set({ server: sql`${JSON.stringify(versions)} ->> ('$."' || subject || '"')` })
    .where('local', '=', write.version)
    .where('owner', '=', owner)
    .execute();
};
