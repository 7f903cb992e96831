import { bindFilters } from '../filters/bindFilters';
import CooperativeFilter from '../filters/CooperativeFilter';
import GenderFilter from '../filters/GenderFilter';
import ListFilters from '../filters/ListFilters';
import SpecialtyFilter from '../filters/SpecialtyFilter';
import PlaceFilter from '../places/PlaceFilter';

export const DASHBOARD_FILTERS = ['regionId', 'cooperativeId', 'specialtyId', 'gender'];

// What narrows the programme's figures. `onChange` gets the filters that changed, null for one removed.
const DashboardFilters = ({ filters, queryFor, onChange, onClear, children }) => {
  const bind = bindFilters(filters, onChange);

  return (
    <ListFilters onClear={onClear}>
      <PlaceFilter {...bind('regionId')} />
      <CooperativeFilter {...bind('cooperativeId', queryFor)} regionId={filters.regionId} />
      <SpecialtyFilter {...bind('specialtyId', queryFor)} />
      <GenderFilter {...bind('gender', queryFor)} />
      {children}
    </ListFilters>
  );
};

export default DashboardFilters;
