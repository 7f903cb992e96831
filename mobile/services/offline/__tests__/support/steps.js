// What the simulation's steps share.

export const pick = (items, number) => items[number % items.length];

/** Counts a save as `promised` once the screen would say that it is saved or under review. */
export const promising = async ({ promised }, phone, facts, saving) => {
  const refusal = await saving.then(
    () => null,
    (error) => error,
  );
  const wasKilled = phone.signal.aborted;
  if (refusal && !refusal.held && !wasKilled) throw refusal;
  for (const [record, value, about = record] of facts)
    promised.push({ phone, saving, record, value, about, wasKilled });
};
