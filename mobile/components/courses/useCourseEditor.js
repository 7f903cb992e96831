import { courseSchema } from '../../../common/rules/courses.js';
import { save } from '../../stores/register';
import { recordSaver } from '../forms/recordSaver';
import { useEditor } from '../forms/useEditor';

const BLANK = { ...courseSchema.getDefault(), title: '', kind: 'training' };

const toInputs = (course) => ({
  ...Object.fromEntries(Object.keys(BLANK).map((name) => [name, course[name]])),
  capacity: String(course.capacity ?? ''),
  plannedSessions: String(course.plannedSessions ?? ''),
});

/** The `useEditor` behind CourseFields. */
export const useCourseEditor = (options) =>
  useEditor({ ...options, table: 'courses', start: BLANK, schema: courseSchema, toInputs });

export const saveCourse = recordSaver('/courses/:id', {
  create: (course) => save('createCourse', course),
  update: (changes, seen) => save('updateCourse', { ...changes, seen }),
});
