import { useMemo } from 'react';
import { DOCUMENT_KINDS } from '../../../common/rules/students.js';
import { useReference } from '../../hooks/useReference';
import { useUnsent } from '../../hooks/useUnsent';
import UnsentBadge from '../sync/UnsentBadge';
import { Badge, useLanguage } from '../ui';

// Whether a student's file holds both documents, or which one alone. "Missing" would deny an issued certificate.
const DocumentsBadge = ({ kinds }) => {
  const { t } = useLanguage();
  const isComplete = kinds.length === DOCUMENT_KINDS.length;
  if (kinds.length === 0) return <Badge label={t('students.documents.none')} />;
  return (
    <Badge
      tone={isComplete ? 'success' : 'warning'}
      label={t(`students.documents.${isComplete ? 'complete' : kinds[0]}`)}
    />
  );
};

/** How a RecordList draws a student: its `card` and `columns`. */
export const useStudentRows = () => {
  const { t, format } = useLanguage();
  const { nameOf } = useReference();
  const { student: isUnsent } = useUnsent();

  return useMemo(() => {
    const sortable = (key, title, flex, render) => ({ key, title: t(title), flex, render, sortable: true });
    return {
      card: (student) => ({
        title: student.fullName,
        avatar: student.fullName,
        note: format.parts(nameOf(student.villageId), nameOf(student.specialtyId)),
        end: isUnsent(student.id) && <UnsentBadge />,
      }),
      columns: [
        {
          ...sortable('name', 'field.name', 2.2, ({ fullName }) => fullName),
          badge: ({ id }) => isUnsent(id) && <UnsentBadge iconOnly />,
        },
        sortable('gender', 'field.gender', 1.15, ({ gender }) => t(`gender.${gender}`)),
        sortable('birthDate', 'students.born', 1.5, format.birth),
        sortable('village', 'field.village', 1.4, ({ villageId }) => nameOf(villageId)),
        sortable('specialty', 'field.specialty', 2.3, ({ specialtyId }) => nameOf(specialtyId)),
        sortable('courseCount', 'tabs.courses', 1.6, ({ courseCount }) => format.number(courseCount)),
        {
          key: 'documents',
          title: t('field.documents'),
          flex: 1.7,
          elementWidth: 92,
          render: ({ documentKinds }) => <DocumentsBadge kinds={documentKinds} />,
        },
      ],
    };
  }, [format, isUnsent, nameOf, t]);
};
