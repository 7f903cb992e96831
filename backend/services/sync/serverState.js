export const readServerState = (db) =>
  db.selectFrom('serverState').select(['serverId', 'epoch', 'stamp']).executeTakeFirstOrThrow();
