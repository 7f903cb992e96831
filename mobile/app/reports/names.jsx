import { router, useLocalSearchParams } from 'expo-router';
import { useCallback } from 'react';
import { FIGURES } from '../../../common/rules/periodReport.js';
import { EmptyState, RecordList, Screen, useLanguage } from '../../components/ui';
import { usePagedRead } from '../../hooks/usePagedRead';
import { useReference } from '../../hooks/useReference';

const keyOf = ({ studentId, courseId }) => `${studentId} ${courseId}`;

// The people behind one figure of a period report.
const FigureNamesScreen = () => {
  const { t, format } = useLanguage();
  const { nameOf } = useReference();
  const { group, groupName, ...params } = useLocalSearchParams();
  const { total, ...names } = usePagedRead('/reports/period/names', { ...params, key: group });
  const title = t(FIGURES.includes(params.figure) ? `reports.figure.${params.figure}` : 'reports.title');

  const card = useCallback(
    ({ fullName, villageId, courseTitle }) => ({
      title: fullName,
      avatar: fullName,
      note: format.parts(nameOf(villageId), courseTitle),
    }),
    [format, nameOf],
  );

  return (
    <Screen
      title={format.parts(title, total !== undefined && format.number(total))}
      subtitle={format.parts(groupName, format.dateRange(params.from, params.to))}
      back="/reports"
      width="form"
      scroll={false}
    >
      <RecordList
        {...names}
        card={card}
        keyOf={keyOf}
        empty={<EmptyState icon="people-outline" title={t('reports.noNames')} />}
        onOpen={({ studentId }) => router.push(`/students/${studentId}`)}
      />
    </Screen>
  );
};

export default FigureNamesScreen;
