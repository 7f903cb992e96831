import { useState } from 'react';
import { StyleSheet } from 'react-native';
import { holdsWords, nameKeyOf, searchWords } from '../../../../common/rules/text.js';
import { space } from '../../../config/theme';
import { useLanguage } from '../../../stores/languageStore';
import LongList from '../lists/LongList';
import OptionRow from './OptionRow';
import SearchBox from '../lists/SearchBox';
import Text from '../text/Text';

/** A sheet around a searchable list should be `tall`, so that it doesn't jump as the matches change. */
export const isSearchable = (options) => options.length > 8;

// The options of a chooser, with a search box once they are many. Goes in a Sheet with `scroll={false}`.
const OptionList = ({ options, selected, multiple, onPick, emptyMessage }) => {
  const { t } = useLanguage();
  const [search, setSearch] = useState('');
  const words = searchWords(search);
  const matches = search ? options.filter(({ label }) => holdsWords(nameKeyOf(label), words)) : options;

  return (
    <>
      {isSearchable(options) && <SearchBox value={search} onChange={setSearch} />}
      <LongList
        data={matches}
        keyExtractor={({ value }) => String(value)}
        screenful={14}
        renderItem={({ item: { value, label, note, disabled } }) => (
          <OptionRow
            label={label}
            note={note}
            disabled={disabled}
            multiple={multiple}
            checked={selected.includes(value)}
            onPress={() => onPick(value)}
          />
        )}
        empty={
          <Text tone="quiet" center style={styles.empty}>
            {search ? t('shell.noMatches') : (emptyMessage ?? t('shell.noOptions'))}
          </Text>
        }
      />
    </>
  );
};

const styles = StyleSheet.create({ empty: { padding: space.xl } });

export default OptionList;
