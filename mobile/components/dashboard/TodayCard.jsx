import { useEffect, useState } from 'react';
import { useEveryPage } from '../../hooks/useEveryPage';
import { useRead } from '../../hooks/useRead';
import { useReference } from '../../hooks/useReference';
import { useToday } from '../../hooks/useToday';
import { restoreRecentVillages, useRecentVillages } from '../../stores/recentVillageStore';
import StartSession from '../courses/StartSession';
import { hasMunicipalities } from '../places/villageSearch';
import { useOpenRecord } from '../records/useOpenRecord';
import { useShowMore } from '../records/useShowMore';
import { ActionRow, Badge, Rows, useLanguage } from '../ui';

const COURSES_AT_FIRST = 3;

const TodayRow = ({ course, today, onOpen }) => {
  const { t, format } = useLanguage();
  const village = useReference().nameOf(course.villageId);
  const sessions = useRead('/courses/:id/sessions', { id: course.id }).data?.items;
  const taken = sessions?.find(({ sessionDate }) => sessionDate === today);
  return (
    <ActionRow
      icon="checkbox-outline"
      title={course.title}
      note={format.parts(
        village,
        taken ? t('attendance.count.present', { count: taken.present }) : sessions && t('today.due'),
      )}
      end={taken && <Badge iconOnly icon="checkmark" tone="success" label={t('attendance.saved')} />}
      onPress={() => onOpen(course)}
    />
  );
};

// The courses that run today, each a tap from its roll. Those in the villages last worked in on this device come first.
const TodayCard = () => {
  const { t } = useLanguage();
  const today = useToday();
  const reference = useReference();
  const recentIds = useRecentVillages().ids.map((id) => reference.find(id)?.id);
  const { records } = useEveryPage('/courses', { heldOn: today, archived: false, imported: false });
  const openRollCall = useOpenRecord('courses', 'attendance');
  const [isStarting, setStarting] = useState(false);
  const rankOf = ({ villageId }) => [...recentIds, villageId].indexOf(villageId);
  const [courses, showMore] = useShowMore(
    [...records].sort((first, second) => rankOf(first) - rankOf(second)),
    COURSES_AT_FIRST,
  );

  useEffect(() => {
    restoreRecentVillages();
  }, []);

  if (reference.specialties.length === 0 || !hasMunicipalities(reference)) return null;

  return (
    <>
      <Rows title={courses.length > 0 && t('attendance.today')}>
        {courses.map((course) => (
          <TodayRow key={course.id} course={course} today={today} onOpen={openRollCall} />
        ))}
        {showMore}
        <ActionRow icon="add-circle-outline" title={t('today.start')} onPress={() => setStarting(true)} />
      </Rows>
      {isStarting && <StartSession onStarted={openRollCall} onClose={() => setStarting(false)} />}
    </>
  );
};

export default TodayCard;
