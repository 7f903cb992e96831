import { useState } from 'react';
import { dateIn } from '../../../../common/rules/dates.js';
import { DEFAULT_SETTINGS } from '../../../../common/rules/settings.js';
import { useCan } from '../../../hooks/useCan';
import { useRead } from '../../../hooks/useRead';
import CertificateSheet from '../../certificates/CertificateSheet';
import { FOLDED_ROWS } from '../../courses/FoldedRows';
import VisitSheet from '../../followUps/VisitSheet';
import HandoverSheet from '../../kits/HandoverSheet';
import { storyOf } from '../../records/recordReads';
import { useShowMore } from '../../records/useShowMore';
import { Card, Loaded, Rows, Text, useLanguage } from '../../ui';
import { ENTRIES } from './entries';

/** The latest first. On one day, what follows a course stands above it. A course shows only its best certificate. */
const eventsOf = ({ enrollments, certificates, handovers, visits }, timeZone) => {
  const as = (kind, dateOf) => (record) => ({
    kind,
    record,
    on: dateOf(record),
    key: `${kind} ${record.id ?? record.courseId}`,
  });
  const isBest = (certificate) =>
    certificates.find(({ courseId }) => courseId === certificate.courseId) === certificate;
  return [
    ...visits.map(as('visit', ({ visitDate }) => visitDate)),
    ...handovers.map(as('handover', ({ handedOn }) => handedOn)),
    ...certificates.filter(isBest).map(as('certificate', ({ issuedAt }) => dateIn(timeZone, issuedAt))),
    ...enrollments.map(as('course', ({ startDate }) => startDate)),
  ].sort((first, second) => Date.parse(second.on) - Date.parse(first.on));
};

// A student's courses, certificates, kits and visits, in one dated list that starts with the latest few.
const StudentStory = ({ student }) => {
  const { t, format } = useLanguage();
  const mayEdit = useCan('edit');
  const [opened, setOpened] = useState(null);
  const { data: settings = DEFAULT_SETTINGS } = useRead('/settings');
  const story = storyOf(student.id);
  const queries = [useRead(...story.certificates), useRead(...story.handovers), useRead(...story.visits)];
  const [certificates, handovers, visits] = queries.map(({ data }) => data?.items ?? []);
  const failed = queries.find(({ error }) => error);
  const { enrollments } = student;
  const events = eventsOf({ enrollments, certificates, handovers, visits }, settings.timeZone);
  const [latest, showMore] = useShowMore(events, FOLDED_ROWS);

  if (events.length === 0) {
    return (
      <Card title={t('tabs.courses')}>
        <Text tone="quiet">{t(`students.noCourses.${student.gender}`)}</Text>
      </Card>
    );
  }

  const draw = (event) => {
    const { kind, record, on, key } = event;
    const Entry = ENTRIES[kind];
    const course = enrollments.find(({ courseId }) => courseId === record.courseId) ?? record.facts;
    const opens = kind === 'certificate' || (mayEdit && (kind === 'visit' ? course?.mayVisit : !course?.elsewhere));
    const note = format.parts(format.date(on), course?.title);
    return <Entry key={key} record={record} note={note} onPress={opens ? () => setOpened(event) : undefined} />;
  };

  const visitable = enrollments.filter(({ mayVisit, status }) => mayVisit && status !== 'planned');
  const addVisit = mayEdit &&
    settings.followUpEnabled &&
    visitable.length > 0 && { label: t('followUps.add'), icon: 'add', onPress: () => setOpened({ kind: 'visit' }) };
  const close = () => setOpened(null);
  const { kind, record } = opened ?? {};

  return (
    <>
      <Rows title={t(events.length > enrollments.length ? 'students.story' : 'tabs.courses')} action={addVisit}>
        {latest.map(draw)}
        {showMore}
      </Rows>
      {failed && <Loaded query={failed}>{() => null}</Loaded>}
      {kind === 'visit' && <VisitSheet student={student} courses={visitable} visit={record} onClose={close} />}
      {kind === 'handover' && <HandoverSheet student={student} handover={record} all={handovers} onClose={close} />}
      {kind === 'certificate' && (
        <CertificateSheet
          certificates={certificates.filter(({ courseId }) => courseId === record.courseId)}
          onClose={close}
        />
      )}
    </>
  );
};

export default StudentStory;
