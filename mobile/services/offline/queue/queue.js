import { sql } from 'kysely';

// A write is `pending` until the server answers, and then `held` for review or `sent`.
// A sent one is `landed` once a pull has brought its rows, and is kept in case the server is restored without it.
// It is `departed` if its record has since left a limited user's sight: see departed.js.
export const SHOWN = ['sent', 'pending'];
export const ACCEPTED = ['landed', 'sent'];
/** The writes that a restore may have lost. */
export const AT_RISK = [...ACCEPTED, 'departed'];

// Writes leave in the order of their `id`. One that is queued again gets a new id, and keeps its first as `serial`.
// Rows split off a write keep its `ticket`, by which a waiting form finds them.

export const asTyped = (writes) =>
  [...writes].sort((first, second) => first.serial - second.serial || first.id - second.id);

export const storeChanges = async ({ db, owner }, writes, removedIds) => {
  const each = (values) => sql`json_each(${JSON.stringify(values)})`;
  if (removedIds.length > 0)
    await sql`delete from queue where owner = ${owner} and id in (select value from ${each(removedIds)})`.execute(db);
  if (writes.length > 0) {
    await sql`replace into queue (owner, id, sentAt, write)
      select ${owner}, value ->> 'id', value ->> 'sentAt', value from ${each(writes)}`.execute(db);
  }
};

/**
 * One user's writes, read once and then worked on in memory, since in a browser each statement is a trip to a worker.
 * A transaction ends with `store`, which saves what has changed.
 * No id up to `usedId` is given again: a write that has left the queue may still be awaiting its verdict.
 */
export const loadQueue = async ({ db, owner }, usedId = 0) => {
  const byState = Object.fromEntries(['pending', 'held', ...AT_RISK].map((state) => [state, new Map()]));
  const byId = new Map();
  const [changedIds, unappliedIds] = [new Set(), new Set()];
  let lastId = usedId;

  const place = (id, write) => {
    const before = byId.get(id);
    if (before && before.state !== write?.state) byState[before.state].delete(id);
    if (write) [byId, byState[write.state]].forEach((writes) => writes.set(id, write));
    else byId.delete(id);
    unappliedIds[SHOWN.includes(write?.state) && !write.covers ? 'add' : 'delete'](id);
    lastId = Math.max(lastId, id);
    return write;
  };

  const replace = (id, write) => {
    const before = byId.get(id);
    const isOutdated = before?.covers && (write?.input !== before.input || !SHOWN.includes(write.state));
    if (isOutdated) queue.outdated.push(before);
    if (before && write?.input !== before.input) queue.dropped.push(before);
    changedIds.add(id);
    return place(id, write && isOutdated ? { ...write, covers: null } : write);
  };

  const queue = {
    /** Writes as the copy still shows them, which have since changed or left. */
    outdated: [],
    /** Writes as they were before this transaction removed them or changed their input. */
    dropped: [],
    lastId: () => lastId,
    get: (id) => byId.get(id),
    list: (...states) => states.map((state) => [...byState[state].values()]).reduce((all, more) => all.concat(more)),
    // A save uses these three, so that it takes no longer when the queue is long.
    count: (state) => byState[state].size,
    from: (id) => Array.from({ length: Math.max(lastId - id + 1, 0) }, (_, index) => byId.get(id + index) ?? []).flat(),
    unapplied: () =>
      [...unappliedIds]
        .map(queue.get)
        .sort((first, second) => SHOWN.indexOf(first.state) - SHOWN.indexOf(second.state) || first.id - second.id),
    add: (write) =>
      replace(lastId + 1, { serial: lastId + 1, ticket: lastId + 1, ...write, id: lastId + 1, covers: null }),
    change: ({ id }, fields) => replace(id, { ...byId.get(id), ...fields }),
    remove: ({ id }) => replace(id, null),
    /** Gives a write the input of `narrowed`, or removes it if that is null. */
    narrow(write, narrowed) {
      if (narrowed === write) return write;
      return narrowed ? queue.change(write, { input: narrowed.input, names: narrowed.names }) : queue.remove(write);
    },
    hasChanges: () => changedIds.size > 0,
    async store(tx) {
      const ids = [...changedIds];
      await storeChanges(
        tx,
        ids.flatMap((id) => byId.get(id) ?? []),
        ids.filter((id) => !byId.has(id)),
      );
    },
    onCommitted: () => changedIds.clear(),
  };

  for (const row of await db
    .selectFrom('queue')
    .select(['id', 'write'])
    .where('owner', '=', owner)
    .orderBy('id')
    .execute())
    place(row.id, JSON.parse(row.write));
  return queue;
};
