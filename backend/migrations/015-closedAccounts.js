import { sql } from 'kysely';

// The devices of users who were deactivated or deleted before that cleared them.
export const up = (db) => {
  const now = new Date().toISOString();
  return sql`update signIns set revokedAt = ${now}, toldAt = case when sharedComputer = 1 then ${now} end
    where revokedAt is null and userId in (
      select id from users where active = 0
      union select rowKey from history where entity = 'users' and action = 'delete'
    )`.execute(db);
};
