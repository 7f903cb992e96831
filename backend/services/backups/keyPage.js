import { keyLines } from '../../../common/rules/recoveryKey.js';
import { renderOnLetterhead } from '../reports/letterhead.js';

const COMMANDS = {
  restore: 'sanara restore backup.zip.age',
  decrypt: 'age --decrypt -i key.txt -o backup.zip backup.zip.age',
};

/** The recovery key as a page to print and lock away. */
export const keyPage = async ({ reader }, key, wording) => {
  const { t } = wording;
  const sections = ['keep', 'restore', 'decrypt'].map((name) => ({
    title: t(`recoveryKey.page.${name}Title`),
    text: t(`recoveryKey.page.${name}`),
    command: COMMANDS[name] ?? null,
  }));
  const data = {
    title: t('recoveryKey.title'),
    kicker: t('shell.appName'),
    intro: t('recoveryKey.page.intro'),
    lines: keyLines(key),
    sections,
  };
  return {
    nameParts: [data.title],
    extension: 'pdf',
    body: await renderOnLetterhead(reader, 'recoveryKey', wording, data),
  };
};
