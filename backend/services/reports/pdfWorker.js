import { readFileSync } from 'node:fs';
import path from 'node:path';
import { fileURLToPath } from 'node:url';
import { NodeCompiler } from '@myriaddreamin/typst-ts-node-compiler';

const TEMPLATES = fileURLToPath(new URL('./templates', import.meta.url));
// Arabic set in Amiri stays searchable, which it does not in most typefaces.
const FONTS = ['400Regular', '700Bold'].map((face) => `@expo-google-fonts/amiri/${face}/Amiri_${face}.ttf`);

const compiler = NodeCompiler.create({
  workspace: TEMPLATES,
  fontArgs: [{ fontBlobs: FONTS.map((font) => readFileSync(new URL(import.meta.resolve(font)))) }],
});

export default ({ template, json, files }) => {
  try {
    for (const [name, bytes] of files) compiler.mapShadow(path.join(TEMPLATES, 'files', name), Buffer.from(bytes));
    const inputs = { data: json, files: JSON.stringify(files.map(([name]) => name)) };
    // Tags would make a long table's file twenty times larger.
    return compiler.pdf({ mainFilePath: path.join(TEMPLATES, `${template}.typ`), inputs }, { pdfTags: false });
  } catch (error) {
    // Typst explains itself in `code`, which would not survive the trip between threads.
    throw new Error(`${template}.typ: ${error.code}`, { cause: error });
  } finally {
    compiler.resetShadow();
    compiler.evictCache(0);
  }
};
