import { useState } from 'react';
import { useRead } from '../../hooks/useRead';
import { ActionRow, Card, Loaded, Rows, useLanguage } from '../ui';
import CertificateSheet from './CertificateSheet';
import StandingBadge from './StandingBadge';

// The certificates issued to a student, a line for each course. It takes no room until there is one.
const StudentCertificates = ({ student }) => {
  const { t, format } = useLanguage();
  const query = useRead('/students/:id/certificates', { id: student.id });
  const [openedId, setOpenedId] = useState(null);
  const items = query.data?.items ?? [];
  const ofCourse = (id) => items.filter(({ courseId }) => courseId === id);

  if (items.length === 0) {
    return (
      query.error && (
        <Card title={t('certificates.ofStudent')}>
          <Loaded query={query}>{() => null}</Loaded>
        </Card>
      )
    );
  }

  return (
    <>
      <Rows title={t('certificates.ofStudent')}>
        {items
          .filter((certificate) => ofCourse(certificate.courseId)[0] === certificate)
          .map(({ courseId, facts, status }) => (
            <ActionRow
              key={courseId}
              title={facts.title}
              note={format.dateRange(facts.startDate, facts.endDate)}
              end={<StandingBadge standing={status} />}
              onPress={() => setOpenedId(courseId)}
            />
          ))}
      </Rows>
      {openedId && <CertificateSheet certificates={ofCourse(openedId)} onClose={() => setOpenedId(null)} />}
    </>
  );
};

export default StudentCertificates;
