// These bypass the writer's own methods, which would copy the whole picture into history.

/** The organisation's logo as `{ mimeType, bytes }`, or null. */
export const readLogo = async (db) => {
  const logo = await db.selectFrom('logo').selectAll().executeTakeFirst();
  return logo ? { mimeType: logo.mimeType, bytes: Buffer.from(logo.base64, 'base64') } : null;
};

export const storeLogo = async (tx, { mimeType, bytes }) => {
  await tx.db
    .replaceInto('logo')
    .values({ id: 1, mimeType, base64: bytes.toString('base64') })
    .execute();
  tx.note('update', 'logo', { values: { mimeType, sizeBytes: bytes.length } });
  return { mimeType, sizeBytes: bytes.length };
};

export const removeLogo = async (tx) => {
  const { numDeletedRows } = await tx.db.deleteFrom('logo').executeTakeFirst();
  if (numDeletedRows > 0) tx.note('delete', 'logo');
};
