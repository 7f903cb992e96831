import { useEffect, useState } from 'react';
import { useFormState } from 'react-hook-form';
import { LANGUAGES } from '../../../common/locales/index.js';
import { UNDERTAKING_SETTINGS } from '../../../common/rules/undertakings.js';
import { Card, FormField, Tabs, useLanguage } from '../ui';
import { languageOptions } from '../certificates/languageOptions';
import UndertakingField from './UndertakingField';

// The undertaking's text, one language at a time.
const UndertakingCard = ({ form: { control, setFocus } }) => {
  const { t, language } = useLanguage();
  const [shown, setShown] = useState(language);
  const { errors, submitCount } = useFormState({ control });
  const faulty = LANGUAGES.find((code) => errors[UNDERTAKING_SETTINGS[code]]);

  // A save must not fail on a text that is out of sight.
  useEffect(() => {
    if (faulty) setShown(faulty);
  }, [faulty, submitCount]);
  useEffect(() => {
    if (faulty === shown) setFocus(UNDERTAKING_SETTINGS[shown]);
  }, [faulty, shown, setFocus]);

  return (
    <Card title={t('certificateSettings.undertaking')}>
      <Tabs options={languageOptions(t)} value={shown} onChange={setShown} />
      <FormField
        key={shown}
        control={control}
        name={UNDERTAKING_SETTINGS[shown]}
        as={UndertakingField}
        language={shown}
      />
    </Card>
  );
};

export default UndertakingCard;
