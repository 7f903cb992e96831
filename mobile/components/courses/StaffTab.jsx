import { router } from 'expo-router';
import { useCan } from '../../hooks/useCan';
import { useUnsent } from '../../hooks/useUnsent';
import { useOpenRecord } from '../records/useOpenRecord';
import UnsentBadge from '../sync/UnsentBadge';
import ScoreBadge from '../teachers/ScoreBadge';
import { ActionRow, useLanguage } from '../ui';
import FoldedRows from './FoldedRows';
import RemoveButton from './RemoveButton';

// A course's teachers, each with their evaluation.
const StaffTab = ({ course: { id, staff }, mayChange }) => {
  const { t, format } = useLanguage();
  const unsent = useUnsent();
  const mayRead = useCan('read');
  const openTeacher = useOpenRecord('teachers');

  const renderRow = ({ teacherId, name, evaluation, role, gender }) => (
    <ActionRow
      key={teacherId}
      title={name}
      note={format.parts(t(`teachers.role.${role}.${gender}`), evaluation?.comment)}
      onPress={mayRead ? () => openTeacher({ id: teacherId }) : undefined}
      end={
        evaluation && (
          <>
            {unsent.evaluation(id, teacherId) && <UnsentBadge iconOnly />}
            <ScoreBadge score={format.number(evaluation.score)} />
          </>
        )
      }
      controls={
        mayChange &&
        evaluation && (
          <RemoveButton
            label={t('courses.evaluation.removeNamed', { name })}
            question={{
              title: t('courses.evaluation.removeTitle', { name }),
              message: t('courses.evaluation.removeMessage'),
            }}
            deletion={['deleteEvaluation', { seen: evaluation }]}
            done={t('courses.evaluation.removed')}
          />
        )
      }
    />
  );

  return (
    <FoldedRows items={staff} renderRow={renderRow} emptyMessage={t('courses.staff.empty')}>
      {mayChange && staff.length === 0 && (
        <ActionRow
          icon="school-outline"
          title={t('courses.staff.choose')}
          onPress={() => router.push(`/courses/${id}/edit`)}
        />
      )}
    </FoldedRows>
  );
};

export default StaffTab;
