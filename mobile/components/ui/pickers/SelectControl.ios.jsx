import { useState } from 'react';
import { colors } from '../../../config/theme';
import { useLanguage } from '../../../stores/languageStore';
import Button from '../buttons/Button';
import PickerBox from './PickerBox';
import Sheet from '../overlays/Sheet';
import SystemPicker from './SystemPicker';

// The picker on iOS is a tall wheel, so it opens in a sheet.
const SelectControl = ({ ref, invalid, disabled, ...picker }) => {
  const { t } = useLanguage();
  const [isOpen, setOpen] = useState(false);
  const close = () => setOpen(false);

  return (
    <>
      <PickerBox
        ref={ref}
        label={picker.label}
        text={picker.chosen?.label}
        placeholder={picker.choices[0].label}
        invalid={invalid}
        disabled={disabled}
        onPress={() => setOpen(true)}
      />
      <Sheet
        visible={isOpen}
        title={picker.label}
        scroll={false}
        onClose={close}
        footer={<Button label={t('actions.done')} onPress={close} />}
      >
        <SystemPicker {...picker} itemStyle={{ color: colors.text }} />
      </Sheet>
    </>
  );
};

export default SelectControl;
