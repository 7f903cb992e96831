import { useRead } from '../../hooks/useRead';
import { bindFilters } from '../filters/bindFilters';
import GenderFilter from '../filters/GenderFilter';
import ListFilters from '../filters/ListFilters';
import SpecialtyFilter from '../filters/SpecialtyFilter';
import PlaceFilter from '../places/PlaceFilter';
import { FilterPill, useLanguage } from '../ui';
import { roleOptions } from './roleOptions';

export const TEACHER_FILTERS = ['search', 'regionId', 'specialtyId', 'gender', 'role', 'qualification'];

// The search and pills above the teachers. A place shows only when the dashboard hands one over.
const TeacherFilters = ({ filters, onChange, onClear }) => {
  const { t } = useLanguage();
  const bind = bindFilters(filters, onChange);
  const qualifications = useRead('/qualifications').data?.items ?? [];

  return (
    <ListFilters onClear={onClear} search={{ ...bind('search'), placeholder: t('teachers.search') }}>
      {filters.regionId && <PlaceFilter {...bind('regionId')} />}
      <SpecialtyFilter {...bind('specialtyId')} />
      <GenderFilter {...bind('gender')} />
      <FilterPill {...bind('role')} label={t('field.role')} options={roleOptions(t)} />
      <FilterPill
        {...bind('qualification')}
        label={t('field.qualification')}
        options={qualifications.map((line) => ({ value: line, label: line }))}
      />
    </ListFilters>
  );
};

export default TeacherFilters;
