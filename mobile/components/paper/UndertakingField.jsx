import { useRef } from 'react';
import { PLACEHOLDERS, undertakingText } from '../../../common/rules/undertakings.js';
import { Button, Pill, PillRow, TextField, useLanguage } from '../ui';

// An input for the undertaking in one `language`, with a pill for each placeholder.
const UndertakingField = ({ language, value, onChange, ...input }) => {
  const { t } = useLanguage();
  const caret = useRef(null);
  const standard = undertakingText(language);

  const insert = (placeholder) => {
    const position = caret.current ?? value.length;
    onChange(value.slice(0, position) + placeholder + value.slice(position));
    caret.current = position + placeholder.length;
  };

  return (
    <>
      <TextField
        {...input}
        multiline
        rows={12}
        language={language}
        aria-label={t('certificateSettings.undertaking')}
        hint={t('certificateSettings.placeholders')}
        value={value}
        onChange={onChange}
        onSelectionChange={({ nativeEvent }) => (caret.current = nativeEvent.selection.end)}
      />
      <PillRow wrap>
        {Object.entries(PLACEHOLDERS).map(([field, words]) => (
          <Pill key={field} icon="add" label={words[language]} onPress={() => insert(`{${words[language]}}`)} />
        ))}
      </PillRow>
      {value !== standard && (
        <Button variant="text" label={t('certificateSettings.restore')} onPress={() => onChange(standard)} />
      )}
    </>
  );
};

export default UndertakingField;
