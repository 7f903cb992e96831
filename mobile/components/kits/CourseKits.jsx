import { router } from 'expo-router';
import { useCan } from '../../hooks/useCan';
import { useReference } from '../../hooks/useReference';
import { refresh } from '../../stores/register';
import { useMayChange } from '../courses/useMayChange';
import DownloadRow from '../documents/DownloadRow';
import { ActionRow, Button, EmptyState, Rows, Screen, useLanguage } from '../ui';
import DeleteHandovers from './DeleteHandovers';

/** The course's handovers, gathered by day and item, the latest first. */
const distributionsOf = (course, roll) => {
  const groups = {};
  for (const handover of roll.flatMap(({ handovers }) => handovers))
    if (handover.courseId === course.id) (groups[`${handover.handedOn} ${handover.itemId}`] ??= []).push(handover);
  return Object.entries(groups).sort(([first], [second]) => (first < second ? 1 : -1));
};

const Distribution = ({ handovers }) => {
  const { t, format } = useLanguage();
  const [{ courseId, itemId, handedOn }] = handovers;
  const people = new Set(handovers.map(({ studentId }) => studentId)).size;
  const quantity = handovers.reduce((total, handover) => total + handover.quantity, 0);

  return (
    <Rows>
      <ActionRow
        icon="cube-outline"
        title={useReference().nameOf(itemId)}
        note={format.parts(
          format.date(handedOn),
          t('followUps.people', { count: people }),
          t('kits.quantity', { number: format.number(quantity) }),
        )}
        controls={useCan('edit') && <DeleteHandovers handovers={handovers} />}
      />
      <DownloadRow
        icon="print-outline"
        title={t('kits.print')}
        url={`/courses/${courseId}/handover-list.pdf`}
        params={{ itemId, handedOn }}
      />
    </Rows>
  );
};

// What a course has handed out, with each list to sign.
const CourseKits = ({ frame, course, roll }) => {
  const { t } = useLanguage();
  const mayAttach = useMayChange(course);
  const distributions = distributionsOf(course, roll.items);
  const footer = useCan('edit') && (
    <Button icon="add" label={t('kits.handOver')} onPress={() => router.push(`/courses/${course.id}/hand-over`)} />
  );

  return (
    <Screen {...frame} subtitle={course.title} footer={footer} onRefresh={refresh}>
      {distributions.length === 0 && (
        <EmptyState icon="cube-outline" title={t('kits.none')} message={footer && t('kits.noneHint')} />
      )}
      {distributions.map(([key, handovers]) => (
        <Distribution key={key} handovers={handovers} />
      ))}
      {mayAttach && distributions.length > 0 && (
        <Rows>
          <ActionRow
            icon="attach-outline"
            title={t('kits.attach')}
            onPress={() => router.push(`/courses/${course.id}/attachments?kind=handoverList`)}
          />
        </Rows>
      )}
    </Screen>
  );
};

export default CourseKits;
