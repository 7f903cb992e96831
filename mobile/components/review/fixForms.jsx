import CourseFields from '../courses/CourseFields';
import { useCourseEditor } from '../courses/useCourseEditor';
import VisitForm, { useVisitEditor } from '../followUps/VisitForm';
import HandoverFields, { useHandoverEditor } from '../kits/HandoverFields';
import MunicipalityField from '../places/MunicipalityField';
import { ProposalFields, useProposalEditor } from '../places/ProposalSheet';
import VillageField from '../places/VillageField';
import StudentFields from '../students/StudentFields';
import { useStudentEditor } from '../students/useStudentEditor';
import TeacherFields, { useTeacherEditor } from '../teachers/TeacherFields';

const proposalForm = (kind, table, parentField) => ({
  kinds: [kind],
  useRecordEditor: (options) => useProposalEditor(table, options),
  Fields: ({ form }) => <ProposalFields form={form} parentField={parentField} />,
});

const FORMS = [
  {
    kinds: ['createStudent', 'updateStudent'],
    useRecordEditor: useStudentEditor,
    Fields: ({ form, id, onSame }) => <StudentFields form={form} studentId={id} onPickMatch={onSame} />,
  },
  { kinds: ['createCourse', 'updateCourse'], useRecordEditor: useCourseEditor, Fields: CourseFields },
  { kinds: ['createTeacher', 'updateTeacher'], useRecordEditor: useTeacherEditor, Fields: TeacherFields },
  { kinds: ['createFollowUp', 'updateFollowUp'], useRecordEditor: useVisitEditor, Fields: VisitForm },
  { kinds: ['createHandover', 'updateHandover'], useRecordEditor: useHandoverEditor, Fields: HandoverFields },
  proposalForm('proposeVillage', 'regions', { name: 'parentId', as: MunicipalityField }),
  proposalForm('proposeCooperative', 'cooperatives', { name: 'villageId', as: VillageField, ownOnly: true }),
];

/** The form in which a case's cause can be corrected, if it has one. */
export const fixFormOf = ({ cause }) => FORMS.find(({ kinds }) => kinds.includes(cause.kind));
