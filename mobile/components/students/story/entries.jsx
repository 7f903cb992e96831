import { MARKS } from '../../../../common/rules/attendance.js';
import { useReference } from '../../../hooks/useReference';
import { MARK_LOOKS } from '../../attendance/markLooks';
import StandingBadge from '../../certificates/StandingBadge';
import AnswerFacts from '../../questions/AnswerFacts';
import CourseEntry from '../../records/CourseEntry';
import Entry from '../../records/Entry';
import { Badge, Row, Text, useLanguage } from '../../ui';

const CourseTaken = ({ record: enrollment }) => {
  const { t, format } = useLanguage();
  const status = t(enrollment.importedDays == null ? `courseStatus.${enrollment.status}` : 'proof.imported');
  return (
    <CourseEntry
      icon="book-outline"
      course={enrollment}
      note={format.parts(status, enrollment.elsewhere && t('access.heldElsewhere'))}
      figure={<Text variant="strong">{format.percent(enrollment.attendanceRate)}</Text>}
    >
      <Row gap={6}>
        {MARKS.filter((mark) => enrollment[`${mark}Count`] > 0).map((mark) => (
          <Badge
            key={mark}
            tone={MARK_LOOKS[mark].tone}
            label={t(`students.marks.${mark}`, { count: enrollment[`${mark}Count`] })}
          />
        ))}
      </Row>
    </CourseEntry>
  );
};

const Certificate = ({ record, ...entry }) => {
  const { t } = useLanguage();
  return (
    <Entry {...entry} icon="ribbon-outline" title={t('history.entity.certificates')}>
      <Row>
        <StandingBadge standing={record.status} />
      </Row>
    </Entry>
  );
};

const Handover = ({ record, ...entry }) => {
  const { t, format } = useLanguage();
  return (
    <Entry {...entry} icon="cube-outline" title={useReference().nameOf(record.itemId)}>
      <Row>
        <Badge label={t('kits.quantity', { number: format.number(record.quantity) })} />
      </Row>
    </Entry>
  );
};

const Visit = ({ record: { outcome, applying, subjectIds, answers, note }, ...entry }) => {
  const { t, format } = useLanguage();
  const { nameOf } = useReference();
  return (
    <Entry {...entry} icon="walk-outline" title={t('history.entity.followUps')}>
      <Row gap={6}>
        <Badge tone={outcome === 'interviewed' ? 'info' : 'neutral'} label={t(`visitOutcome.${outcome}`)} />
        {applying !== null && (
          <Badge
            tone={applying ? 'success' : 'warning'}
            label={t(applying ? 'field.applying' : 'followUps.notApplying')}
          />
        )}
      </Row>
      {subjectIds.length > 0 && <Text variant="note">{format.parts(...subjectIds.map(nameOf))}</Text>}
      <AnswerFacts about="followUp" answers={answers} />
      {Boolean(note) && <Text variant="note">{note}</Text>}
    </Entry>
  );
};

/** How each kind of event in a student's story is drawn, from its `record`, a dated `note` and `onPress`. */
export const ENTRIES = { course: CourseTaken, certificate: Certificate, handover: Handover, visit: Visit };
