import { plainStudentFields } from '../../../common/records/students.js';
import { ageOn } from '../../../common/rules/dates.js';
import { useReference } from '../../hooks/useReference';
import { useToday } from '../../hooks/useToday';
import { useUnsent } from '../../hooks/useUnsent';
import { placesAbove } from '../places/villageSearch';
import AnswerFacts from '../questions/AnswerFacts';
import PersonCard from '../records/PersonCard';
import UnsentBadge from '../sync/UnsentBadge';
import { Fact, Text, useLanguage } from '../ui';

// Everything that the form asked about a student.
const StudentFacts = ({ student }) => {
  const { t, format } = useLanguage();
  const reference = useReference();
  const age = t('students.age', { count: ageOn(useToday(), student.birthDate) });
  const isUnsent = useUnsent().student(student.id);

  return (
    <PersonCard
      name={student.fullName}
      note={format.parts(t(`gender.${student.gender}`), age)}
      badge={isUnsent && <UnsentBadge />}
    >
      <Fact label={t(student.birthYearOnly ? 'field.birthYear' : 'field.birthDate')} value={format.birth(student)} />
      {plainStudentFields.map((field) => (
        <Fact key={field} label={t(`field.${field}`)} value={student[field]} />
      ))}
      <Fact label={t('field.village')}>
        <Text selectable>{reference.nameOf(student.villageId)}</Text>
        <Text variant="caption" tone="quiet">
          {format.parts(...placesAbove(reference, student.villageId))}
        </Text>
      </Fact>
      <Fact label={t('field.cooperative')} value={reference.nameOf(student.cooperativeId)} />
      <Fact label={t('field.mainSpecialty')} value={reference.nameOf(student.specialtyId)} />
      <Fact label={t('field.extraSpecialty')} value={reference.nameOf(student.extraSpecialtyId)} />
      <AnswerFacts about="student" answers={student.answers} />
    </PersonCard>
  );
};

export default StudentFacts;
