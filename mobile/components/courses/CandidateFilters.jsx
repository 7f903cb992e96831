import { bindFilters } from '../filters/bindFilters';
import CooperativeFilter from '../filters/CooperativeFilter';
import CourseFilter from '../filters/CourseFilter';
import GenderFilter from '../filters/GenderFilter';
import ListFilters from '../filters/ListFilters';
import SpecialtyFilter from '../filters/SpecialtyFilter';
import PlaceFilter from '../places/PlaceFilter';
import { useLanguage } from '../ui';

export const CANDIDATE_FILTERS = ['search', 'regionId', 'cooperativeId', 'courseId', 'specialtyId', 'gender'];

// Narrows the register to a group that enrolls together: a village, a cooperative, or an earlier course's class.
const CandidateFilters = ({ filters, nearId, onChange }) => {
  const { t } = useLanguage();
  const bind = bindFilters(filters, onChange);

  return (
    <ListFilters search={{ ...bind('search'), placeholder: t('students.search') }}>
      <PlaceFilter {...bind('regionId')} />
      <CooperativeFilter {...bind('cooperativeId')} regionId={filters.regionId ?? nearId} />
      <CourseFilter {...bind('courseId')} />
      <SpecialtyFilter {...bind('specialtyId')} />
      <GenderFilter {...bind('gender')} />
    </ListFilters>
  );
};

export default CandidateFilters;
