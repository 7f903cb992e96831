import { useState } from 'react';
import { COURSE_KINDS } from '../../../common/rules/courses.js';
import { useReference } from '../../hooks/useReference';
import { bindFilters } from '../filters/bindFilters';
import CooperativeFilter from '../filters/CooperativeFilter';
import GenderFilter from '../filters/GenderFilter';
import ListFilters from '../filters/ListFilters';
import SpecialtyFilter from '../filters/SpecialtyFilter';
import PlaceFilter from '../places/PlaceFilter';
import { referenceOptions } from '../places/referenceOptions';
import AnswerFilter from '../questions/AnswerFilter';
import { Button, FilterPill, NamedPill, OptionList, Pill, PillRow, Sheet, useLanguage } from '../ui';

// Its value is one or more kinds, with commas between them.
const KindsFilter = ({ value, onChange }) => {
  const { t, format } = useLanguage();
  const [isOpen, setOpen] = useState(false);
  const chosen = value?.split(',') ?? [];
  const labelOf = (kind) => t(`courseKind.${kind}`);
  const toggle = (one) =>
    onChange(COURSE_KINDS.filter((kind) => chosen.includes(kind) !== (kind === one)).join() || null);
  const close = () => setOpen(false);

  return (
    <>
      <NamedPill
        label={t('field.kind')}
        name={format.parts(...chosen.map(labelOf))}
        value={value}
        onChange={onChange}
        onPress={() => setOpen(true)}
      />
      <Sheet
        visible={isOpen}
        title={t('field.kind')}
        scroll={false}
        onClose={close}
        footer={<Button label={t('actions.done')} onPress={close} />}
      >
        <OptionList
          multiple
          options={COURSE_KINDS.map((kind) => ({ value: kind, label: labelOf(kind) }))}
          selected={chosen}
          onPick={toggle}
        />
      </Sheet>
    </>
  );
};

// What narrows a report or, in its form, an indicator. `onChange` gets the filters that changed, null for one removed.
const ReportFilters = ({ filters, isOfIndicator, onChange, onClear, children }) => {
  const { t } = useLanguage();
  const reference = useReference();
  const bind = bindFilters(filters, onChange);
  const Frame = isOfIndicator ? PillRow : ListFilters;
  const isByHome = filters.placeBy === 'home';

  return (
    <Frame wrap onClear={onClear}>
      {children}
      {!isOfIndicator && reference.projects.length > 0 && (
        <FilterPill
          label={t('field.project')}
          options={referenceOptions(reference, reference.projects)}
          {...bind('projectId')}
        />
      )}
      <PlaceFilter {...bind('regionId')} />
      <CooperativeFilter {...bind('cooperativeId')} regionId={filters.regionId} />
      <SpecialtyFilter {...bind('specialtyId')} />
      <GenderFilter {...bind('gender')} />
      <KindsFilter {...bind('kind')} />
      <AnswerFilter {...bind('answer')} />
      {(!isOfIndicator || Boolean(filters.regionId)) && (
        <Pill
          icon="home-outline"
          label={t('reports.breakdown.byHome')}
          active={isByHome}
          onPress={() => onChange({ placeBy: isByHome ? null : 'home' })}
        />
      )}
    </Frame>
  );
};

export default ReportFilters;
