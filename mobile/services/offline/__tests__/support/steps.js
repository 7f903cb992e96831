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

/** A deletion excuses the loss of whatever is `about` it, but not of what the same phone saves afterwards. */
export const erasing = ({ erased, promised }, phone, about) => erased.push({ about, phone, until: promised.length });
