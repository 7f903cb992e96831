import { useState } from 'react';
import { LEVELS } from '../../../common/rules/reference.js';
import { useReference } from '../../hooks/useReference';
import PlacePickers from './PlacePickers';

const ABOVE_VILLAGE = LEVELS.slice(0, -1);

// A municipality, reached through its state and department. The value is null until all three are chosen.
const MunicipalityField = ({ value, error, onChange }) => {
  const reference = useReference();
  const [reached, setReached] = useState(null);

  const reach = (id) => {
    setReached(id);
    onChange(reference.find(id)?.level === 'municipality' ? id : null);
  };

  return <PlacePickers required levels={ABOVE_VILLAGE} value={value ?? reached} error={error} onChange={reach} />;
};

export default MunicipalityField;
