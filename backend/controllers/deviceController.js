import { listDevices, revokeDevice } from '../services/accounts/devices.js';
import { paramsOf, writing } from './answers.js';

export const list = async (req, res) => res.json(await listDevices(req.site.reader, paramsOf(req), req.signIn.id));
export const revoke = writing(204, (tx, { params }) => revokeDevice(tx, params.id));
