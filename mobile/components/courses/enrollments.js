import { saveAll } from '../../stores/register';

// Unsent enrollments can leave a device showing more students than seats.
export const freeSeats = (course) => Math.max(course.capacity - course.enrolledCount, 0);

/** One write for each student, so that a refusal of one holds back nobody else. */
export const enroll = (courseId, studentIds) =>
  saveAll(studentIds.map((studentId) => ['enrollStudents', { courseId, studentIds: [studentId] }]));
