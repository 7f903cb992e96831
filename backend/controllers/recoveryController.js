import { checkCode, recoverAccount, requestCode } from '../services/accounts/recovery.js';

const tellingNothing = (step) => async (req, res) => {
  await step(req.site, req.body);
  res.status(204).end();
};

export const request = tellingNothing(requestCode);
export const check = tellingNothing(checkCode);
export const finish = tellingNothing(recoverAccount);
