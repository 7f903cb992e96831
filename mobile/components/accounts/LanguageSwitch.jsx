import { LANGUAGES } from '../../../common/locales/index.js';
import { Pill, PillRow, setLanguage, useLanguage } from '../ui';

// Each language in its own words, for someone who cannot read the current one.
const LanguageSwitch = () => {
  const { t, language } = useLanguage();
  return (
    <PillRow wrap>
      {LANGUAGES.map((code) => (
        <Pill
          key={code}
          label={t(`languageName.${code}`)}
          active={code === language}
          onPress={() => setLanguage(code)}
        />
      ))}
    </PillRow>
  );
};

export default LanguageSwitch;
