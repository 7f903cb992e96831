import { keepPreviousData } from '@tanstack/react-query';
import { router } from 'expo-router';
import { useState } from 'react';
import { useRead } from '../../hooks/useRead';
import { useReference } from '../../hooks/useReference';
import { useUnsent } from '../../hooks/useUnsent';
import { foldedRollOf } from '../records/recordReads';
import { useOpenRecord } from '../records/useOpenRecord';
import { ActionRow, Loaded, useLanguage } from '../ui';
import EnrollmentRow from './EnrollmentRow';
import FoldedRows from './FoldedRows';
import { useRollSearch } from './useRollSearch';

const NOBODY = [];

// The students enrolled in a course.
const RollTab = ({ course, mayChange }) => {
  const { t } = useLanguage();
  const { nameOf } = useReference();
  const unsent = useUnsent();
  const openStudent = useOpenRecord('students');
  const [isUnfolded, setUnfolded] = useState(false);
  const [route, folded] = foldedRollOf(course.id);
  const query = useRead(route, isUnfolded ? { id: course.id } : folded, { placeholderData: keepPreviousData });
  const roll = query.data?.items ?? NOBODY;
  const { searchBox, isFound } = useRollSearch(roll);

  return (
    <Loaded query={query}>
      {({ total }) => (
        <FoldedRows
          items={roll.filter(isFound)}
          total={searchBox.value ? undefined : total}
          onMore={() => setUnfolded(true)}
          renderRow={(enrollment) => (
            <EnrollmentRow
              key={enrollment.studentId}
              enrollment={enrollment}
              village={nameOf(enrollment.villageId)}
              isUnsent={unsent.enrollment(course.id, enrollment.studentId)}
              mayChange={mayChange}
              onOpen={openStudent}
            />
          )}
          search={isUnfolded && searchBox}
          emptyMessage={t(roll.length > 0 ? 'shell.noMatches' : 'courses.roll.empty')}
        >
          {mayChange && !course.importedSessions && (
            <ActionRow
              icon="person-add-outline"
              title={t('courses.enroll.action')}
              onPress={() => router.push(`/courses/${course.id}/enroll`)}
            />
          )}
        </FoldedRows>
      )}
    </Loaded>
  );
};

export default RollTab;
