import { findRow } from '../../../common/queries/rows.js';
import { runWrite } from '../writes/runWrite.js';
import { digestOf } from './digest.js';
import { findMailSettings } from './mailSettings.js';

// A result is filed under the settings that were used, so a test counts once they are saved, and for no others.

const idOf = (site, { host, port, security, username, password, sender } = {}) =>
  digestOf(site, 'mail', host, port, security, username, password, sender);

/** `fault` is the code of an error, or null. */
export const noteSending = (site, settings, fault) =>
  runWrite(site, null, async ({ db, now }) => {
    const savedId = idOf(site, await findMailSettings(db));
    await db.deleteFrom('mailResults').where('id', '!=', savedId).execute();
    await db
      .replaceInto('mailResults')
      .values({ id: idOf(site, settings), at: now, fault })
      .execute();
  });

export const readLastSending = async (site) => {
  const result = await findRow(site.reader, 'mailResults', { id: idOf(site, await findMailSettings(site.reader)) });
  return result ? { at: result.at, fault: result.fault } : null;
};
