import { useState } from 'react';
import OptionList, { isSearchable } from './OptionList';
import Pill from './Pill';
import Sheet from './Sheet';

// A filter with one value: it opens its options, shows the chosen one, and clears to null.
const FilterPill = ({ label, icon, value, options, onChange }) => {
  const [isOpen, setOpen] = useState(false);
  const isSet = value != null && value !== '';
  const chosen = options.find((option) => option.value === value);

  const choose = async (next) => {
    // Closing together with the results spares drawing the old ones.
    const results = onChange(next);
    if (results) await results;
    setOpen(false);
  };

  return (
    <>
      <Pill
        opens
        icon={icon}
        label={chosen?.label ?? label}
        aria-label={chosen ? `${label}: ${chosen.label}` : label}
        active={isSet}
        onPress={() => setOpen(true)}
        onClear={isSet ? () => onChange(null) : undefined}
      />
      <Sheet visible={isOpen} title={label} scroll={false} tall={isSearchable(options)} onClose={() => setOpen(false)}>
        <OptionList options={options} selected={[value]} onPick={choose} />
      </Sheet>
    </>
  );
};

export default FilterPill;
