import yazl from 'yazl';
import { listEnrollments } from '../../../common/queries/enrollments.js';
import { findRow } from '../../../common/queries/rows.js';
import { DOCUMENT_EXTENSIONS } from '../../../common/rules/documents.js';
import { found } from '../../../common/rules/refusal.js';
import { DOCUMENT_KINDS } from '../../../common/rules/students.js';
import { openDocument } from '../documents/documentService.js';
import { fileName } from '../downloads/fileNames.js';

// Beyond this, yazl foretells the size rightly only in the ZIP64 format, which some old tools cannot open.
const MOST_FILES_WITHOUT_ZIP64 = 150;
const CHUNK_BYTES = 256 * 1024;
// Without it, Windows reads Arabic and accents in another encoding.
const BYTE_ORDER_MARK = '\ufeff';
export const FAULT_LINES = { lost: 'documentArchive.fileLost', damaged: 'documentArchive.fileDamaged' };

export const textFile = (lines) => Buffer.from(`${BYTE_ORDER_MARK}${lines.join('\r\n')}\r\n`);

/** Each student's number in the course report and name, with what tells namesakes apart. */
const slotsOf = (roll, { t, format }) =>
  roll.flatMap((student, index) => {
    const number = String(index + 1).padStart(String(roll.length).length, '0');
    const who = [number, student.fullName, ...(student.namesake ? [student.nationalId ?? format.birth(student)] : [])];
    return DOCUMENT_KINDS.map((kind) => ({
      key: { studentId: student.studentId, kind },
      label: [...who, t(`documentKind.${kind}`)],
    }));
  });

const listMissing = (missing, t) => {
  if (missing.length === 0) return t('courseReport.noStudents');
  const lines = missing.map(({ label, document }) =>
    document ? t(FAULT_LINES[document.fault], { document: label.join(' - ') }) : label.join(' - '),
  );
  return [t('documentArchive.missingCount', { count: missing.length }), '', ...lines].join('\r\n');
};

const pack = (course, slots, t) => {
  const zip = new yazl.ZipFile();
  const body = zip.outputStream;
  const fail = (error) => body.destroy(error);
  zip.on('error', fail);

  const filled = slots.filter(({ document }) => document?.handle);
  for (const { label, document } of filled) {
    const options = { size: document.sizeBytes, mtime: new Date(document.uploadedAt), compress: false };
    zip.addReadStreamLazy(fileName(label, DOCUMENT_EXTENSIONS[document.mimeType]), options, (give) => {
      // Once the client has left, the handles are closed.
      if (!body.destroyed)
        give(null, document.handle.createReadStream({ highWaterMark: CHUNK_BYTES }).on('error', fail));
    });
  }
  const missing = slots.filter(({ document }) => !document?.handle);
  if (missing.length > 0 || slots.length === 0) {
    const text = textFile([course.title, listMissing(missing, t)]);
    zip.addBuffer(text, fileName([t('documentArchive.missingList')], 'txt'), { compress: false });
  }
  const options = { forceZip64Format: filled.length > MOST_FILES_WITHOUT_ZIP64 };
  return new Promise((resolve) => zip.end(options, (size) => resolve({ body, size })));
};

export const documentArchive = async (site, { id }, wording) => {
  const course = found(await findRow(site.reader, 'courses', { id }));
  const slots = slotsOf((await listEnrollments(site.reader, { id })).items, wording);
  const closeFiles = () => Promise.allSettled(slots.map(({ document }) => document?.handle?.close()));
  try {
    // All are opened first, so that a document replaced during a long download cannot break it.
    for (const slot of slots) slot.document = await openDocument(site, slot.key);
    const { body, size } = await pack(course, slots, wording.t);
    body.once('close', closeFiles);
    return {
      nameParts: [wording.t('field.documents'), course.title],
      extension: 'zip',
      body,
      size,
      about: { courseId: id },
    };
  } catch (error) {
    await closeFiles();
    throw error;
  }
};
