import { text } from 'node:stream/consumers';
import { newUserSchema, signInSchema } from '../../../common/rules/accounts.js';
import { validate } from '../../../common/rules/fields.js';
import { OperatorError } from '../../config/faults.js';
import { openSite } from '../../config/site.js';
import { hashPassword } from '../../services/accounts/passwords.js';
import { ensureAdministrator } from '../../services/accounts/userService.js';
import { runWrite } from '../../services/writes/runWrite.js';
import { checkIfNew, describePlace } from '../existingSite.js';
import { askSecret } from '../terminal.js';

// This is also the way back into an existing account, whatever its address.
const accountSchema = newUserSchema.shape({ email: signInSchema.fields.email });

const checked = (field, value) => {
  try {
    return validate(accountSchema.pick([field]), { [field]: value })[field];
  } catch (refusal) {
    throw new OperatorError(value.trim() ? `${refusal.toJSON().fields[field]}.` : `No ${field} was given.`);
  }
};

const readPassword = async () => {
  if (!process.stdin.isTTY) return (await text(process.stdin)).split(/\r?\n/)[0];
  const typed = await askSecret('Password:');
  if (typed !== (await askSecret('Password again:'))) throw new OperatorError('The two passwords differ.');
  return typed;
};

const describeOutcome = (email, before) => {
  if (!before) return `Created the administrator ${email}.`;
  if (before.role === 'admin' && before.active) return `Changed the password of ${email} and ended their sign-ins.`;
  return `Made ${email} an active administrator, changed their password and ended their sign-ins.`;
};

export default async (config, typedEmail) => {
  const email = checked('email', typedEmail);
  const passwordHash = await hashPassword(checked('password', await readPassword()));
  const isNew = await checkIfNew(config);
  const site = await openSite(config);
  try {
    const before = await runWrite(site, null, (tx) => ensureAdministrator(tx, email, passwordHash));
    console.log(describeOutcome(email, before));
    if (isNew)
      console.log(
        `This is a new, empty register, in ${describePlace(config)}. If you meant an existing one, check SANARA_DATA.`,
      );
  } finally {
    await site.close();
  }
};
