import { workerPool } from '../../config/workers.js';

// About 500 students by 30 sessions.
const LONG_DATA_CHARACTERS = 50_000;

const typesetter = () => workerPool(new URL('./pdfWorker.js', import.meta.url));

// Typst blocks its thread. Long papers take hundreds of megabytes each, so they go one by one, and short ones pass them.
const [forShort, forLong] = [typesetter(), typesetter()];

const wellFormed = (_key, value) => (typeof value === 'string' ? value.toWellFormed() : value);

/**
 * Typesets `templates/<template>.typ`. `data` reaches it as JSON, so users' text is never read as markup.
 * `files` holds bytes by name, such as `{ logo }`; the template reads them with `file(name)`.
 */
export const renderPdf = async (template, data, files) => {
  const given = Object.entries(files).filter(([, bytes]) => bytes);
  const json = JSON.stringify(data, wellFormed);
  const worker = json.length > LONG_DATA_CHARACTERS ? forLong : forShort;
  return Buffer.from(await worker.run({ template, json, files: given }));
};
