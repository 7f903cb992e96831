import { useMemo } from 'react';
import { useReference } from '../../hooks/useReference';
import { cooperativeOptions } from '../places/referenceOptions';
import { FilterPill, memoBesides, useLanguage } from '../ui';

// The filter by cooperative. Those nearest to the place chosen come first.
const CooperativeFilter = ({ regionId, ...filter }) => {
  const { t } = useLanguage();
  const reference = useReference();
  const options = useMemo(() => cooperativeOptions(reference, regionId), [reference, regionId]);
  return <FilterPill label={t('field.cooperative')} options={options} {...filter} />;
};

export default memoBesides('onChange', CooperativeFilter);
