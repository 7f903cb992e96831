import { useState } from 'react';
import { useLanguage } from '../../../stores/languageStore';
import IconButton from '../buttons/IconButton';
import InputBox from '../forms/InputBox';
import { memoBesides } from '../memoBesides';

// A search input with a button that empties it.
const SearchBox = ({ value, onChange, placeholder, ...props }) => {
  const { t } = useLanguage();
  // Held while typing: a value kept in the address comes back late, which would drop letters.
  const [typed, setTyped] = useState(null);
  const text = typed ?? value ?? '';
  const label = placeholder ?? t('actions.search');

  const type = (next) => {
    setTyped(next);
    onChange(next);
  };

  // Once the owner has caught up, it is free to change the text again.
  if (typed !== null && typed === (value ?? '')) setTyped(null);

  return (
    <InputBox
      role="searchbox"
      icon="search-outline"
      aria-label={label}
      placeholder={label}
      value={text}
      onChangeText={type}
      onBlur={() => setTyped(null)}
      autoCapitalize="none"
      autoCorrect={false}
      enterKeyHint="search"
      // It comes with the results, so that a first letter lays nothing out while they are being read.
      end={
        Boolean(text && value) && (
          <IconButton
            icon="close-circle"
            size={20}
            tone="quiet"
            label={t('shell.clearSearch')}
            onPress={() => type('')}
          />
        )
      }
      {...props}
    />
  );
};

export default memoBesides('onChange', SearchBox);
