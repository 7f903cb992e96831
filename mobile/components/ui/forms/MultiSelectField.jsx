import { useState } from 'react';
import { useLanguage } from '../../../stores/languageStore';
import Button from '../buttons/Button';
import Field from './Field';
import OptionList, { isSearchable } from '../pickers/OptionList';
import PickerBox from '../pickers/PickerBox';
import Pill from '../buttons/Pill';
import PillRow from '../buttons/PillRow';
import Sheet from '../overlays/Sheet';

// Several of a list of `{ value, label, note }`: ticked in a sheet, shown as pills.
const MultiSelectField = ({
  ref,
  label,
  optional,
  error,
  hint,
  value,
  options,
  onChange,
  placeholder,
  emptyMessage,
  disabled,
  style,
}) => {
  const { t } = useLanguage();
  const [isOpen, setOpen] = useState(false);
  const selected = value ?? [];
  const chosen = options.filter((option) => selected.includes(option.value));
  const open = () => setOpen(true);
  const close = () => setOpen(false);
  const toggle = (one) =>
    onChange(selected.includes(one) ? selected.filter((other) => other !== one) : [...selected, one]);

  return (
    <Field label={label} optional={optional} error={error} hint={hint} style={style}>
      <PickerBox
        ref={ref}
        label={label}
        text={chosen.length > 0 ? t('shell.selected', { count: chosen.length }) : ''}
        placeholder={placeholder}
        invalid={Boolean(error)}
        disabled={disabled}
        onPress={open}
      />
      {chosen.length > 0 && (
        <PillRow wrap>
          {chosen.map((option) => (
            <Pill
              key={option.value}
              label={option.label}
              disabled={disabled}
              onPress={open}
              onClear={disabled ? undefined : () => toggle(option.value)}
            />
          ))}
        </PillRow>
      )}
      <Sheet
        visible={isOpen}
        title={label}
        scroll={false}
        tall={isSearchable(options)}
        onClose={close}
        footer={<Button label={t('actions.done')} onPress={close} />}
      >
        <OptionList multiple options={options} selected={selected} onPick={toggle} emptyMessage={emptyMessage} />
      </Sheet>
    </Field>
  );
};

export default MultiSelectField;
