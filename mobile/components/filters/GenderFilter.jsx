import { genderOptions } from '../students/genderOptions';
import { FilterPill, memoBesides, useLanguage } from '../ui';

// The filter by gender.
const GenderFilter = (filter) => {
  const { t } = useLanguage();
  return <FilterPill label={t('field.gender')} options={genderOptions(t)} {...filter} />;
};

export default memoBesides('onChange', GenderFilter);
