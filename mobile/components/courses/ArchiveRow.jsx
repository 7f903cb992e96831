import { useState } from 'react';
import { ActionRow, Icon, useLanguage } from '../ui';
import ArchiveSheet from './ArchiveSheet';

// Archives a finished course. Until then it says when that will be possible.
const ArchiveRow = ({ course }) => {
  const { t, format } = useLanguage();
  const title = t('courses.archive.action');
  const [isAsking, setAsking] = useState(false);

  if (course.status === 'finished') {
    return (
      <>
        <ActionRow icon="archive-outline" title={title} onPress={() => setAsking(true)} />
        {isAsking && <ArchiveSheet course={course} onClose={() => setAsking(false)} />}
      </>
    );
  }

  const note = t('courses.archive.tooEarly', { date: format.date(course.endDate) });
  return <ActionRow start={<Icon name="archive-outline" size={22} tone="pale" />} title={title} note={note} />;
};

export default ArchiveRow;
