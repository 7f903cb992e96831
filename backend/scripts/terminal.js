import askPassword from '@inquirer/password';
import { OperatorError } from '../config/faults.js';

export const isAtTerminal = () => process.stdin.isTTY && process.stdout.isTTY;

/** `validate(typed)` gives true, or what to say before asking again. */
export const askSecret = (message, validate) =>
  askPassword({ message, mask: true, validate }).catch((error) => {
    throw error.name === 'ExitPromptError' ? new OperatorError('Nothing was changed.') : error;
  });
