import { router, useLocalSearchParams } from 'expo-router';
import { useState } from 'react';
import { ATTACHMENT_KINDS } from '../../../common/records/courses.js';
import { useUnsent } from '../../hooks/useUnsent';
import { refresh } from '../../stores/register';
import { useMayChange } from '../courses/useMayChange';
import { useShowMore } from '../records/useShowMore';
import { EmptyState, Notice, Rows, Screen, useLanguage } from '../ui';
import AddAttachment from './AddAttachment';
import AttachmentRow from './AttachmentRow';

const AT_FIRST = 50;

// Signed sheets come first, by their session, so that a missing day shows.
const rankOf = ({ kind, sessionDate, uploadedAt }) => [ATTACHMENT_KINDS.indexOf(kind), sessionDate, uploadedAt].join();

// A course's signed sheets, photos and other papers. An address with a `kind`, and perhaps a `sessionDate`, starts adding one.
const CourseAttachments = ({ frame, course, attachments: { items } }) => {
  const { t } = useLanguage();
  const suggested = useLocalSearchParams();
  const mayChange = useMayChange(course);
  const unsent = useUnsent();
  const [isAdding, setAdding] = useState(Boolean(suggested.kind));
  const inOrder = [...items].sort((first, second) => (rankOf(first) < rankOf(second) ? -1 : 1));
  const [shown, showMore] = useShowMore(inOrder, AT_FIRST);
  const add = mayChange && { label: t('attachments.add'), onPress: () => setAdding(true) };

  const stopAdding = () => {
    setAdding(false);
    if (suggested.kind) router.setParams({ kind: undefined, sessionDate: undefined });
  };

  return (
    <Screen {...frame} subtitle={course.title} primaryAction={add} onRefresh={refresh}>
      {course.status === 'archived' && (
        <Notice tone="neutral" icon="lock-closed-outline" message={t('courses.archive.notice')} />
      )}
      {items.length === 0 ? (
        <EmptyState
          icon="attach-outline"
          title={t('attachments.empty')}
          message={mayChange && t('attachments.emptyMessage')}
        />
      ) : (
        <Rows>
          {shown.map((attachment) => (
            <AttachmentRow
              key={attachment.id}
              attachment={attachment}
              isWaiting={unsent.file(attachment.id)}
              mayChange={mayChange}
            />
          ))}
          {showMore}
        </Rows>
      )}
      <AddAttachment course={course} suggested={suggested} isOpen={isAdding && mayChange} onClose={stopAdding} />
    </Screen>
  );
};

export default CourseAttachments;
