import { factsOf } from '../../services/offline/queue/parts.js';

const USUAL_ICONS = { create: 'add', edit: 'create-outline', delete: 'trash-outline' };
const ICONS = {
  createStudent: 'person-add-outline',
  enrollStudents: 'book-outline',
  saveAttendance: 'checkmark-done-outline',
  saveEvaluation: 'star-outline',
  unenrollStudent: 'person-remove-outline',
  saveScores: 'trending-up-outline',
  saveHeadCount: 'people-outline',
  createCourse: 'book-outline',
  createTeacher: 'school-outline',
  saveDocument: 'document-attach-outline',
  deleteDocument: 'trash-outline',
  addAttachment: 'attach-outline',
  deleteAttachment: 'trash-outline',
  createFollowUp: 'walk-outline',
  createHandover: 'cube-outline',
  proposeVillage: 'location-outline',
  proposeCooperative: 'people-circle-outline',
};

const FILE_WORDS = { saveDocument: 'documentKind', addAttachment: 'attachmentKind' };

export const describeKind = ({ kind, input }, t) =>
  t(FILE_WORDS[kind] ? `${FILE_WORDS[kind]}.${input.kind}` : `sync.kind.${kind}`);

const studentIn = ({ input }) => input.records?.[0].studentId ?? input.studentIds?.[0] ?? input.studentId ?? input.id;

/** The one person or record that a queued write is about, by the name that they had when it was saved. */
const personIn = (write) => {
  const { input, names } = write;
  const typed = input.fullName ?? input.name ?? input.title;
  return input.records?.length > 1 ? null : (typed ?? names[input.teacherId ?? studentIn(write)]?.name);
};

export const markWord = (t, student, { status }) =>
  t(student?.gender === 'female' ? `attendance.feminineMark.${status}` : `mark.${status}`);

/** A queued write in words, as the `icon`, `title` and `note` of a row. */
export const describeWrite = (write, { t, format }) => {
  const { courseId, sessionDate, records } = write.input;
  const marks =
    records?.[0].status &&
    (records.length > 1
      ? t('sync.marks', { count: records.length })
      : markWord(t, write.names[studentIn(write)], records[0]));
  const [title, course] = [personIn(write), write.names[courseId]?.name].filter(Boolean);
  const kind = describeKind(write, t);
  return {
    icon: ICONS[write.kind] ?? USUAL_ICONS[factsOf(write).does],
    title: title ?? kind,
    note: format.parts(title && kind, course, sessionDate && format.date(sessionDate), marks),
  };
};
