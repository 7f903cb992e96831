import { bodyOf } from '../../../dev/apiClient.js';
import { day } from '../../../dev/records.js';
import { attachDocument } from '../../../dev/sampleFiles.js';

/** Three students with a document each, in a course with a session and an awkwardly worded evaluation. */
export const addSmallRegister = async ({ admin, make }) => {
  const students = [];
  for (const fullName of ['فاطمة بنت أحمد', 'Aïssata N’Diaye', 'Ɓooyi Ɗemba']) {
    students.push(await make.student({ fullName, nationalId: `00${students.length}` }));
    await bodyOf(attachDocument(admin, students.at(-1), 'undertaking'));
  }
  const teacher = await make.teacher();
  const course = await make.course({ students, leadTeacherId: teacher.id });
  await make.session(course, day(-1), students, ['present', 'absent', 'excused']);
  const comment = `Très bien 🐟 \\ "a" 'b' ?\nسطر\u2028ثان`;
  await bodyOf(admin.put(`/courses/${course.id}/evaluations/${teacher.id}`, { score: 4, comment }));
  return { students, course };
};
