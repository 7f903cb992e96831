import { useState } from 'react';
import { importFieldLabel } from '../../../common/rules/imports.js';
import { LEVELS } from '../../../common/rules/reference.js';
import { useReference } from '../../hooks/useReference';
import { referenceOptions } from '../places/referenceOptions';
import VillageField from '../places/VillageField';
import CooperativeField from '../students/CooperativeField';
import { genderOptions } from '../students/genderOptions';
import { Button, SelectField, Text, TextField, useLanguage } from '../ui';
import OptionsSheet from './OptionsSheet';

// The values of rows that give none.
const DefaultsSheet = ({ flow: { kind, options, adjust }, ...sheet }) => {
  const { t } = useLanguage();
  const reference = useReference();
  const [defaults, setDefaults] = useState(options.defaults);
  const specialties = referenceOptions(reference, reference.specialties);

  const input = (field) => ({
    label: importFieldLabel(t, field),
    value: defaults[field] ?? null,
    onChange: (value) => setDefaults({ ...defaults, [field]: value }),
  });

  return (
    <OptionsSheet {...sheet} onApply={defaults !== options.defaults && (() => adjust({ defaults }))}>
      <Text variant="note" tone="quiet">
        {t('imports.defaults.note')}
      </Text>
      {kind !== 'regions' ? (
        <>
          <SelectField options={specialties} {...input('specialty')} />
          <VillageField {...input('village')} />
          <SelectField options={genderOptions(t)} {...input('gender')} />
          <CooperativeField villageId={defaults.village} {...input('cooperative')} />
          <SelectField optional options={specialties} {...input('extraSpecialty')} />
        </>
      ) : (
        LEVELS.slice(0, -1).map((level) => <TextField key={level} maxLength={150} {...input(level)} />)
      )}
      {Object.values(defaults).some(Boolean) && (
        <Button variant="text" label={t('actions.clear')} onPress={() => setDefaults({})} />
      )}
    </OptionsSheet>
  );
};

export default DefaultsSheet;
