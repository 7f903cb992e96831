import { useReference } from '../../hooks/useReference';
import { referenceOptions } from '../places/referenceOptions';
import { FilterPill, memoBesides, useLanguage } from '../ui';

// The filter by specialty.
const SpecialtyFilter = (filter) => {
  const { t } = useLanguage();
  const reference = useReference();
  return (
    <FilterPill label={t('field.specialty')} options={referenceOptions(reference, reference.specialties)} {...filter} />
  );
};

export default memoBesides('onChange', SpecialtyFilter);
