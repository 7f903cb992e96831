import { useReference } from '../../hooks/useReference';
import { Notice, useLanguage } from '../ui';

const WORDED = { gender: 'gender', role: 'teacherRole' };

// Tells a form's user what someone else changed, given as the `theirs` of useOpenedVersion.
const UpdatedElsewhere = ({ theirs }) => {
  const { t } = useLanguage();
  const { nameOf } = useReference();
  if (!theirs) return null;

  const lines = Object.entries(theirs).map(([name, value]) => {
    const field = name.replace(/yIds$/, 'ies').replace(/Id$/, '');
    const text = field === name ? value : [value].flat().map(nameOf).join(' · ');
    return t('staleForm.theirs', {
      field: t(`field.${field}`),
      value: WORDED[name] ? t(`${WORDED[name]}.${value}`) : text || '–',
    });
  });
  return (
    <Notice
      tone="warning"
      title={t('errors.updated_elsewhere')}
      message={[t('staleForm.message'), ...lines].join('\n• ')}
    />
  );
};

export default UpdatedElsewhere;
