import { adoptKey, keyToShow } from '../../services/backups/recoveryKey.js';
import { withExistingSite } from '../existingSite.js';

export default (config) =>
  withExistingSite(config, async (site) => {
    const key = await keyToShow(site);
    await adoptKey(site, key);
    console.log(key);
  });
