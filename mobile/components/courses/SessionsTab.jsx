import { router } from 'expo-router';
import { StyleSheet } from 'react-native';
import { useCan } from '../../hooks/useCan';
import { useRead } from '../../hooks/useRead';
import { useUnsent } from '../../hooks/useUnsent';
import MarkCounts from '../attendance/MarkCounts';
import { describeImpact } from '../records/describeImpact';
import UnsentBadge from '../sync/UnsentBadge';
import { ActionRow, Loaded, useIsWide, useLanguage } from '../ui';
import FoldedRows from './FoldedRows';
import RemoveButton from './RemoveButton';

// The dates on which a course's attendance was taken. Each opens its roll call.
const SessionsTab = ({ course: { id }, mayChange }) => {
  const { t, format } = useLanguage();
  const isWide = useIsWide();
  const unsent = useUnsent();
  const mayRead = useCan('read');
  const query = useRead('/courses/:id/sessions', { id });

  const renderRow = ({ sessionDate, ...counts }) => {
    const date = format.date(sessionDate);
    return (
      <ActionRow
        key={sessionDate}
        title={format.weekdayDate(sessionDate)}
        onPress={mayRead ? () => router.push(`/courses/${id}/attendance?sessionDate=${sessionDate}`) : undefined}
        end={
          <>
            {unsent.session(id, sessionDate) && <UnsentBadge iconOnly />}
            <MarkCounts counts={counts} style={!isWide && styles.ownLine} />
          </>
        }
        controls={
          mayChange && (
            <RemoveButton
              label={t('courses.session.removeNamed', { date })}
              question={{
                title: t('courses.session.removeTitle', { date }),
                message: t('courses.session.removeMessage', { count: counts.present + counts.absent + counts.excused }),
              }}
              warn={() => describeImpact(t, { courseId: id, sessionDate })}
              deletion={['deleteSession', { courseId: id, seen: { sessionDate, ...counts } }]}
              done={t('courses.session.removed')}
            />
          )
        }
      />
    );
  };

  return (
    <Loaded query={query}>
      {({ items }) => <FoldedRows items={items} renderRow={renderRow} emptyMessage={t('courses.session.empty')} />}
    </Loaded>
  );
};

const styles = StyleSheet.create({ ownLine: { width: '100%' } });

export default SessionsTab;
