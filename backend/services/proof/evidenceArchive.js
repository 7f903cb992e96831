import { Readable } from 'node:stream';
import { finished } from 'node:stream/promises';
import yazl from 'yazl';
import { listSessions } from '../../../common/queries/attendance.js';
import { DOCUMENT_EXTENSIONS } from '../../../common/rules/documents.js';
import { Refusal } from '../../../common/rules/refusal.js';
import { fileName, safePart } from '../downloads/fileNames.js';
import { wordingOf } from '../downloads/wording.js';
import { readAsFile, readToCount } from '../readers/pool.js';
import { courseReport } from '../reports/courseReport.js';
import { FAULT_LINES, textFile } from '../reports/documentArchive.js';
import { openFile } from '../storage/fileStore.js';
import { readFigureList } from './figureNames.js';
import { namesSpreadsheet } from './namesSpreadsheet.js';

const MOST_COURSES = 1000;
const KIT_FIGURES = ['equipped', 'quantity'];

const numbered = (index, count) => String(index + 1).padStart(String(count).length, '0');

const readSheets = ({ reader }, courseId, kind) =>
  reader
    .selectFrom('attachments')
    .selectAll()
    .where('courseId', '=', courseId)
    .where('kind', '=', kind)
    .orderBy('sessionDate')
    .orderBy('uploadedAt')
    .execute();

// A sheet with no date stands for the whole course.
const unsignedDays = async ({ reader }, id, sheets) => {
  const signed = sheets.map(({ sessionDate }) => sessionDate);
  if (signed.includes(null)) return [];
  const held = (await listSessions(reader, { id })).items.map(({ sessionDate }) => sessionDate);
  return held.filter((date) => !signed.includes(date)).sort();
};

/** A course's report and the signed papers that prove the `figure`, each as `{ name, body }`, or as the `gap` that stands in its place. */
async function* filesOfCourse(site, { courseId, imported }, figure, wording) {
  const { t } = wording;
  try {
    const { nameParts, body } = await courseReport(site, { id: courseId }, wording);
    yield { name: fileName(nameParts.slice(0, 1), 'pdf'), body: Readable.from(body) };
  } catch (error) {
    if (!(error instanceof Refusal)) throw error;
    yield { gap: t(`errors.${error.code}`) };
  }
  const [kind, title, gap] = KIT_FIGURES.includes(figure)
    ? ['handoverList', 'attachmentKind.handoverList', 'proof.noHandoverList']
    : ['signedSheet', 'proof.signedSheet', imported ? 'proof.imported' : 'proof.noSignedSheet'];
  const sheets = await readSheets(site, courseId, kind);
  if (sheets.length === 0) yield { gap: t(gap) };
  else if (kind === 'signedSheet')
    for (const date of await unsignedDays(site, courseId, sheets)) yield { gap: `${t(gap)} - ${date}` };
  for (const [index, sheet] of sheets.entries()) {
    const label = [`${t(title)} ${numbered(index, sheets.length)}`, sheet.sessionDate ?? ''];
    const name = fileName(label, DOCUMENT_EXTENSIONS[sheet.mimeType]);
    const { handle, fault } = await openFile(site, sheet);
    yield handle ? { name, body: handle.createReadStream() } : { gap: t(FAULT_LINES[fault], { document: name }) };
  }
}

async function* filesOf(site, { names, courses, figure }, wording) {
  yield { name: fileName(names.nameParts, names.extension), body: names.body };
  const gaps = [];
  for (const [index, course] of courses.entries()) {
    const folder = `${numbered(index, courses.length)} - ${course.startDate} - ${safePart(course.courseTitle)}`;
    for await (const { name, body, gap } of filesOfCourse(site, course, figure, wording)) {
      if (gap) gaps.push(`${folder} - ${gap}`);
      else yield { name: `${folder.replace(/[ -]+$/, '')}/${name}`, body };
    }
  }
  if (gaps.length > 0)
    yield { name: fileName([wording.t('documentArchive.missingList')], 'txt'), body: Readable.from(textFile(gaps)) };
}

/** The file of a figure's names, with the `courses` that they come from. */
export const namesWithCourses = async (db, { language, ...query }, context) => {
  const list = await readFigureList(db, query, context);
  const courses = [
    ...new Map(list.items.flatMap((item) => item.courses).map((course) => [course.courseId, course])).values(),
  ];
  if (courses.length > MOST_COURSES) throw new Refusal(409, 'evidence_too_large', { values: { most: MOST_COURSES } });
  courses.sort((first, second) => (first.startDate + first.courseId < second.startDate + second.courseId ? -1 : 1));
  return { ...(await namesSpreadsheet(db, list, wordingOf(language))), courses, figure: list.figure };
};

/** A figure's list with each of its courses' papers. A paper is made or opened only once the last has been sent. */
export const evidenceArchive = async (site, query, wording, hasLeft) => {
  const asked = { ...query, language: wording.language };
  const { courses, figure, ...names } = await readAsFile(site, namesWithCourses, asked, hasLeft, readToCount);

  const zip = new yazl.ZipFile();
  const left = new AbortController();
  const fail = (error) => zip.outputStream.destroy(error);
  zip.on('error', fail).outputStream.once('close', () => left.abort());
  const fill = async () => {
    for await (const { name, body } of filesOf(site, { names, courses, figure }, wording)) {
      zip.addReadStream(body, name, { compress: false });
      await finished(body, { signal: left.signal }).finally(() => body.destroy());
    }
    zip.end();
  };
  fill().catch(fail);
  return { nameParts: [wording.t('proof.evidence'), ...names.nameParts], extension: 'zip', body: zip.outputStream };
};
