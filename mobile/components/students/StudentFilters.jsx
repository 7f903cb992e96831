import { pagedQueryOf } from '../../hooks/usePagedRead';
import { bindFilters } from '../filters/bindFilters';
import CooperativeFilter from '../filters/CooperativeFilter';
import CourseFilter from '../filters/CourseFilter';
import GenderFilter from '../filters/GenderFilter';
import ListFilters from '../filters/ListFilters';
import SpecialtyFilter from '../filters/SpecialtyFilter';
import PlaceFilter from '../places/PlaceFilter';
import AnswerFilter from '../questions/AnswerFilter';
import { useLanguage } from '../ui';

// Short, since each typed letter reads a page.
const PAGE_SIZE = 21;

/** The route and params that read the list of students. */
export const studentListOf = (filters) => ['/students', { ...filters, pageSize: PAGE_SIZE }];

export const STUDENT_FILTERS = [
  'search',
  'regionId',
  'cooperativeId',
  'specialtyId',
  'courseId',
  'gender',
  'extraSpecialtyId',
  'answer',
];

const listFor = (filters) => pagedQueryOf(...studentListOf(filters));

// The search and pills above the students. A cooperative shows only when the dashboard hands one over.
const StudentFilters = ({ filters, onChange, onClear }) => {
  const { t } = useLanguage();
  const bind = bindFilters(filters, onChange);

  return (
    <ListFilters onClear={onClear} search={{ ...bind('search', listFor), placeholder: t('students.search') }}>
      <PlaceFilter {...bind('regionId')} />
      {filters.cooperativeId && <CooperativeFilter {...bind('cooperativeId', listFor)} regionId={filters.regionId} />}
      <SpecialtyFilter {...bind('specialtyId', listFor)} />
      <CourseFilter {...bind('courseId')} />
      <GenderFilter {...bind('gender', listFor)} />
      <SpecialtyFilter
        {...bind('extraSpecialtyId', listFor)}
        label={t('field.extraSpecialty')}
        icon={filters.extraSpecialtyId && 'add'}
      />
      <AnswerFilter {...bind('answer')} />
    </ListFilters>
  );
};

export default StudentFilters;
