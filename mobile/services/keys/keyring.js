import { newKey } from '../ids';
import { createKeyring } from '../offline/keys/keyring.js';
import * as store from './keyStore';

export const keyring = createKeyring({ store, newKey });
