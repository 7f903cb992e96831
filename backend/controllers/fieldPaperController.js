import { readCourseRoll, renderSignInSheet, renderUndertakings } from '../services/certificates/fieldPapers.js';
import { paramsOf } from './answers.js';
import { downloading } from './downloading.js';

const printing = (paper, render) =>
  downloading(paper, async (req, wording) => {
    const { id, studentId } = paramsOf(req);
    const courseRoll = await readCourseRoll(req.site.reader, id, wording.language);
    return {
      body: await render(req.site.reader, courseRoll, wording, studentId),
      nameParts: [wording.t(`paper.${paper}`), courseRoll.course.title],
      extension: 'pdf',
      about: { courseId: id, studentId },
    };
  });

export const signInSheet = printing('signInSheet', renderSignInSheet);
export const undertakings = printing('undertakings', renderUndertakings);
