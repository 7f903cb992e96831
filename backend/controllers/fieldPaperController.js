import { readCourseRoll, renderSignInSheet, renderUndertakings } from '../services/certificates/fieldPapers.js';
import { paramsOf } from './answers.js';
import { downloading } from './downloading.js';

const printing = (paper, render) =>
  downloading(paper, async (req, wording) => {
    const { id, studentId } = paramsOf(req);
    const courseRoll = await readCourseRoll(req.site.reader, id, wording.language);
    const student = courseRoll.roll.find((enrolled) => enrolled.studentId === studentId);
    const subject =
      student && paper === 'undertakings'
        ? [wording.t('documentKind.undertaking'), student.fullName]
        : [wording.t(`paper.${paper}`)];
    return {
      body: await render(req.site.reader, courseRoll, wording, studentId),
      nameParts: [...subject, courseRoll.course.title],
      extension: 'pdf',
      about: { courseId: id, studentId },
    };
  });

export const signInSheet = printing('signInSheet', renderSignInSheet);
export const undertakings = printing('undertakings', renderUndertakings);
