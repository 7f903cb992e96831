import { languageSchema } from '../../common/rules/accounts.js';
import { validate } from '../../common/rules/fields.js';
import { setUpSite } from '../services/accounts/setup.js';
import { listTimeZones } from '../services/accounts/timeZones.js';

export const finish = async (req, res) => res.status(201).json(await setUpSite(req.site, req.body));

export const timeZones = (req, res) => res.json(listTimeZones(validate(languageSchema, { ...req.query }).lang));
