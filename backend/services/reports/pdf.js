import { Piscina } from 'piscina';

// Typst blocks its thread. A second one spares a short report the wait behind a long one.
const workers = new Piscina({
  filename: new URL('./pdfWorker.js', import.meta.url).href,
  minThreads: 0,
  maxThreads: 2,
  idleTimeout: 60_000,
});

const wellFormed = (_key, value) => (typeof value === 'string' ? value.toWellFormed() : value);

/**
 * Typesets `templates/<template>.typ`. `data` reaches it as JSON, so users' text is never read as markup.
 * `files` holds bytes by name, such as `{ logo }`; the template reads them with `file(name)`.
 */
export const renderPdf = async (template, data, files) => {
  const given = Object.entries(files).filter(([, bytes]) => bytes);
  return Buffer.from(await workers.run({ template, json: JSON.stringify(data, wellFormed), files: given }));
};
