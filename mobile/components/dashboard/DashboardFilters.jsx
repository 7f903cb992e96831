import { bindFilters } from '../filters/bindFilters';
import CooperativeFilter from '../filters/CooperativeFilter';
import GenderFilter from '../filters/GenderFilter';
import SpecialtyFilter from '../filters/SpecialtyFilter';
import PlaceFilter from '../places/PlaceFilter';
import { Button, PillRow, useLanguage } from '../ui';

export const DASHBOARD_FILTERS = ['regionId', 'cooperativeId', 'specialtyId', 'gender'];

// What narrows the programme's figures. `onChange` gets the filters that changed, null for one removed.
const DashboardFilters = ({ filters, onChange }) => {
  const { t } = useLanguage();
  const bind = bindFilters(filters, onChange);
  const given = DASHBOARD_FILTERS.filter((name) => filters[name]);
  const clear = () => onChange(Object.fromEntries(given.map((name) => [name, null])));

  // The pills wrap: a figure must never be narrowed by something scrolled out of sight.
  return (
    <PillRow wrap>
      <PlaceFilter {...bind('regionId')} />
      <CooperativeFilter {...bind('cooperativeId')} regionId={filters.regionId} />
      <SpecialtyFilter {...bind('specialtyId')} />
      <GenderFilter {...bind('gender')} />
      {given.length > 0 && <Button variant="text" label={t('actions.clearFilters')} onPress={clear} />}
    </PillRow>
  );
};

export default DashboardFilters;
