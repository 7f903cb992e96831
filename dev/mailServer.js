import { once } from 'node:events';
import { setTimeout as pause } from 'node:timers/promises';
import { simpleParser } from 'mailparser';
import { SMTPServer } from 'smtp-server';

const LOGIN = { username: 'sanara', password: 'smtp-secret' };

/** A real SMTP server on loopback, with the `settings` that reach it. `nextLetter()` waits for one, and takes it. */
export const startMailServer = async () => {
  const letters = [];
  const passwordsHeard = [];
  const smtp = new SMTPServer({
    disabledCommands: ['STARTTLS'],
    disableReverseLookup: true,
    closeTimeout: 100,
    onAuth({ username, password }, _session, answer) {
      passwordsHeard.push(password);
      if (username === LOGIN.username && password === LOGIN.password) answer(null, { user: username });
      else answer(new Error('Wrong login'));
    },
    async onData(stream, _session, answer) {
      letters.push(await simpleParser(stream));
      answer();
    },
  });
  const server = smtp.listen(0, '127.0.0.1');
  await once(server, 'listening');

  return {
    settings: {
      host: '127.0.0.1',
      port: server.address().port,
      security: 'none',
      sender: 'codes@sanara.test',
      ...LOGIN,
    },
    letters,
    passwordsHeard,
    async nextLetter() {
      while (letters.length === 0 && server.listening) await pause(10);
      return letters.shift();
    },
    stop: () => new Promise((resolve) => smtp.close(resolve)),
  };
};

export const codeIn = (letter) => letter.text.match(/\d{8}/)[0];
