import { useState } from 'react';
import { LEVELS } from '../../../common/rules/reference.js';
import { useReference } from '../../hooks/useReference';
import { useOwnRegions } from '../../hooks/useWorkplaces';
import PlacePickers from './PlacePickers';

const ABOVE_VILLAGE = LEVELS.slice(0, -1);

// One of the user's municipalities, reached through its state and department. It is null until all three are chosen.
const MunicipalityField = ({ value, error, onChange }) => {
  const reference = useReference();
  const { leadsThere } = useOwnRegions();
  const [reached, setReached] = useState(null);

  const reach = (id) => {
    setReached(id);
    onChange(reference.find(id)?.level === 'municipality' ? id : null);
  };

  return (
    <PlacePickers
      required
      levels={ABOVE_VILLAGE}
      isOffered={leadsThere}
      value={value ?? reached}
      error={error}
      onChange={reach}
    />
  );
};

export default MunicipalityField;
