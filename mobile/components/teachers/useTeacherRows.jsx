import { useMemo } from 'react';
import { useReference } from '../../hooks/useReference';
import { useUnsent } from '../../hooks/useUnsent';
import UnsentBadge from '../sync/UnsentBadge';
import { useLanguage } from '../ui';
import InactiveBadge from './InactiveBadge';
import ScoreBadge from './ScoreBadge';

/** How a RecordList draws a teacher: its `card` and `columns`. */
export const useTeacherRows = () => {
  const { t, format } = useLanguage();
  const { nameOf } = useReference();
  const { teacher: isUnsent } = useUnsent();

  return useMemo(() => {
    const roleOf = ({ role, gender }) => t(`teachers.role.${role}.${gender}`);
    const specialtiesOf = ({ specialtyIds }) => format.parts(...specialtyIds.map(nameOf)) || null;
    const averageOf = ({ averageScore }) => averageScore && <ScoreBadge score={format.decimal(averageScore)} />;
    const badgeOf = (teacher) => (isUnsent(teacher.id) ? <UnsentBadge /> : <InactiveBadge teacher={teacher} />);
    return {
      card: (teacher) => ({
        title: teacher.name,
        avatar: teacher.name,
        note: format.parts(roleOf(teacher), specialtiesOf(teacher)),
        end: teacher.active && !isUnsent(teacher.id) ? averageOf(teacher) : badgeOf(teacher),
      }),
      columns: [
        { key: 'name', title: t('field.name'), flex: 2, sortable: true, badge: badgeOf },
        { key: 'role', title: t('field.role'), flex: 1.1, sortable: true, render: roleOf },
        {
          key: 'gender',
          title: t('field.gender'),
          flex: 1.2,
          sortable: true,
          render: ({ gender }) => t(`gender.${gender}`),
        },
        { key: 'specialties', title: t('field.specialties'), flex: 2.2, render: specialtiesOf },
        {
          key: 'qualifications',
          title: t('field.qualifications'),
          flex: 2.2,
          render: ({ qualifications }) => format.parts(...qualifications) || null,
        },
        { key: 'courseCount', title: t('tabs.courses'), flex: 1.2, sortable: true },
        {
          key: 'averageScore',
          title: t('teachers.average'),
          flex: 1.1,
          sortable: true,
          render: averageOf,
          elementWidth: 60,
        },
      ],
    };
  }, [format, isUnsent, nameOf, t]);
};
