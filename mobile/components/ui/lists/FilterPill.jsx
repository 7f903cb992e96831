import { useState } from 'react';
import NamedPill from './NamedPill';
import OptionList, { isSearchable } from '../pickers/OptionList';
import Sheet from '../overlays/Sheet';

// A filter with one value: it opens its options, shows the chosen one, and clears to null.
const FilterPill = ({ label, icon, value, options, onChange }) => {
  const [isOpen, setOpen] = useState(false);
  const chosen = options.find((option) => option.value === value);

  const choose = async (next) => {
    // Closing together with the results spares drawing the old ones.
    const results = onChange(next);
    if (results) await results;
    setOpen(false);
  };

  return (
    <>
      <NamedPill
        icon={icon}
        label={label}
        name={chosen?.label}
        value={value}
        onChange={onChange}
        onPress={() => setOpen(true)}
      />
      <Sheet visible={isOpen} title={label} scroll={false} tall={isSearchable(options)} onClose={() => setOpen(false)}>
        <OptionList options={options} selected={[value]} onPick={choose} />
      </Sheet>
    </>
  );
};

export default FilterPill;
