import { useState } from 'react';
import { useRead } from '../../hooks/useRead';
import { send } from '../../stores/register';
import { sendUnsentOrAsk } from '../../stores/transfers';
import PrintSheet from '../certificates/PrintSheet';
import { Button, Loaded, Notice, notify, Sheet, Text, useAction, useLanguage } from '../ui';

// Asks before a course is archived, and offers to issue the certificates that it could not have afterwards.
const ArchiveSheet = ({ course, onClose }) => {
  const { t } = useLanguage();
  const results = useRead('/courses/:id/results', { id: course.id });
  const dueCount = results.data?.items.filter(({ standing }) => standing === 'due').length;
  const [isIssuing, setIssuing] = useState(false);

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
    <Sheet title={t('courses.archive.title')} footer={footer} onClose={onClose}>
      <Text tone="quiet">{t('courses.archive.message')}</Text>
      <Loaded query={results}>{offer}</Loaded>
      {isIssuing && <PrintSheet courseId={course.id} dueCount={dueCount} onClose={() => setIssuing(false)} />}
    </Sheet>
  );
};

export default ArchiveSheet;
