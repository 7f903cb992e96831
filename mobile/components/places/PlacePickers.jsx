import { LEVELS } from '../../../common/rules/reference.js';
import { useReference } from '../../hooks/useReference';
import { SelectField, useLanguage } from '../ui';
import { referenceOptions } from './referenceOptions';

// State › department › municipality › village. Each offers what lies in the one above it.
const PlacePickers = ({ value, onChange, levels = LEVELS, isOffered = () => true, required, error }) => {
  const { t } = useLanguage();
  const reference = useReference();
  const path = reference.pathOf(value);

  return levels.map((level, depth) => {
    const parentId = path[depth - 1]?.id ?? null;
    const regions = reference.regions.filter(
      (region) => region.level === level && region.parentId === parentId && isOffered(region.id),
    );
    return (
      <SelectField
        key={level}
        label={t(`level.${level}`)}
        placeholder={t(required ? 'shell.choose' : `places.every.${level}`)}
        error={depth === Math.min(path.length, levels.length - 1) && error}
        options={referenceOptions(reference, regions)}
        value={path[depth]?.id}
        disabled={depth > path.length}
        onChange={(id) => onChange(id ?? parentId)}
      />
    );
  });
};

export default PlacePickers;
