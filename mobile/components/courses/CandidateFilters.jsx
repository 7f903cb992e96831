import { pagedQueryOf } from '../../hooks/usePagedRead';
import { bindFilters } from '../filters/bindFilters';
import CooperativeFilter from '../filters/CooperativeFilter';
import CourseFilter from '../filters/CourseFilter';
import GenderFilter from '../filters/GenderFilter';
import ListFilters from '../filters/ListFilters';
import SpecialtyFilter from '../filters/SpecialtyFilter';
import PlaceFilter from '../places/PlaceFilter';
import { useLanguage } from '../ui';

export const CANDIDATE_FILTERS = ['search', 'regionId', 'cooperativeId', 'courseId', 'specialtyId', 'gender'];

const listFor = (filters) => pagedQueryOf('/students', filters);

// Narrows the register to a group that enrolls together: a village, a cooperative, or an earlier course's class.
const CandidateFilters = ({ filters, nearId, onChange }) => {
  const { t } = useLanguage();
  const bind = bindFilters(filters, onChange);

  return (
    <ListFilters search={{ ...bind('search', listFor), placeholder: t('students.search') }}>
      <PlaceFilter {...bind('regionId')} />
      <CooperativeFilter {...bind('cooperativeId', listFor)} regionId={filters.regionId ?? nearId} />
      <CourseFilter {...bind('courseId')} />
      <SpecialtyFilter {...bind('specialtyId', listFor)} />
      <GenderFilter {...bind('gender', listFor)} />
    </ListFilters>
  );
};

export default CandidateFilters;
