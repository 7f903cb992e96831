import {
  readCourseRoll,
  renderHandoverList,
  renderSignInSheet,
  renderUndertakings,
} from '../services/certificates/fieldPapers.js';
import { paramsOf } from './answers.js';
import { downloading } from './downloading.js';

const NARROWING = ['studentId', 'itemId', 'handedOn'];

const printing = (paper, render) =>
  downloading(paper, async (req, wording) => {
    const { id, ...asked } = paramsOf(req);
    const { studentId } = asked;
    const match = Object.fromEntries(NARROWING.filter((name) => asked[name]).map((name) => [name, asked[name]]));
    const courseRoll = await readCourseRoll(req.site.reader, id, wording.language);
    const student = courseRoll.roll.find((enrolled) => enrolled.studentId === studentId);
    const subject =
      student && paper === 'undertakings'
        ? [wording.t('documentKind.undertaking'), student.fullName]
        : [wording.t(`paper.${paper}`)];
    return {
      body: await render(req.site.reader, courseRoll, wording, match),
      nameParts: [...subject, courseRoll.course.title],
      extension: 'pdf',
      about: { courseId: id, studentId },
    };
  });

export const signInSheet = printing('signInSheet', renderSignInSheet);
export const handoverList = printing('handoverList', renderHandoverList);
export const undertakings = printing('undertakings', renderUndertakings);
