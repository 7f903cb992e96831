// Rewrites the derived parts of docs/openapi.yaml. Summaries, descriptions and x-access stay as they were written.
import { readFile, writeFile } from 'node:fs/promises';
import { format, resolveConfig } from 'prettier';
import { parseDocument } from 'yaml';
import { API_FILE, refreshDescription } from './apiSchemas.js';

const document = parseDocument(await readFile(API_FILE, 'utf8'));
const changed = refreshDescription(document);
if (changed.length > 0) {
  const style = { ...(await resolveConfig(API_FILE)), parser: 'yaml' };
  await writeFile(API_FILE, await format(document.toString({ lineWidth: style.printWidth }), style));
}
console.log(changed.join('\n') || 'docs/openapi.yaml is up to date.');
