import { useState } from 'react';
import { sessionsInDoubt } from '../../../common/rules/completion.js';
import { useRead } from '../../hooks/useRead';
import { send } from '../../stores/register';
import { sendUnsentOrAsk } from '../../stores/transfers';
import PrintSheet from '../certificates/PrintSheet';
import MissingRolls from '../results/MissingRolls';
import SessionsHeldForm from '../results/SessionsHeldForm';
import NeedsConnection from '../sync/NeedsConnection';
import { Button, Loaded, Notice, notify, Sheet, Text, useAction, useLanguage } from '../ui';

// Asks before a course is archived, and offers to issue the certificates that it could not have afterwards.
const ArchiveSheet = ({ course, onClose }) => {
  const { t } = useLanguage();
  const results = useRead('/courses/:id/results', { id: course.id });
  const dueCount = results.data?.items.filter(({ standing }) => standing === 'due').length;
  const [isIssuing, setIssuing] = useState(false);
  const asksSessions = sessionsInDoubt(course);

  const [archive, isArchiving] = useAction(async () => {
    if (!(await sendUnsentOrAsk('courses.archive.unsent'))) return;
    await send('post', `/courses/${course.id}/archive`);
    notify.success(t('courses.archive.done'));
    onClose();
  });

  const offer = () =>
    dueCount > 0 && (
      <Notice
        tone="warning"
        icon="ribbon-outline"
        title={t('courses.archive.due', { number: dueCount })}
        message={t('courses.archive.dueHint')}
        action={{ label: t('certificates.issue'), onPress: () => setIssuing(true) }}
      />
    );
  const footer = (
    <>
      <Button variant="outline" label={t('actions.cancel')} onPress={onClose} />
      <Button label={t('courses.archive.action')} disabled={!results.data} loading={isArchiving} onPress={archive} />
    </>
  );

  return (
    <Sheet title={t('courses.archive.title')} footer={!asksSessions && footer} onClose={onClose}>
      <NeedsConnection />
      {asksSessions ? (
        <SessionsHeldForm course={course} />
      ) : (
        <>
          <Text tone="quiet">{t('courses.archive.message')}</Text>
          <MissingRolls course={course} />
          {course.enrolledCount > 0 && course.sessionCount === 0 && !course.plannedSessions && (
            <Notice tone="warning" title={t('results.rollsMayBeMissing')} message={t('results.noSessions')} />
          )}
          <Loaded query={results}>{offer}</Loaded>
        </>
      )}
      {isIssuing && <PrintSheet course={course} dueCount={dueCount} onClose={() => setIssuing(false)} />}
    </Sheet>
  );
};

export default ArchiveSheet;
