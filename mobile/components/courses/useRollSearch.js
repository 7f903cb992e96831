import { useMemo, useState } from 'react';
import { searchKey, searchWords } from '../../../common/rules/text.js';
import { useLanguage } from '../ui';

/** Searches a course's roll as the register is searched. Gives a SearchBox's props, and whether a student `isFound`. */
export const useRollSearch = (roll) => {
  const { t } = useLanguage();
  const [search, setSearch] = useState('');
  const found = useMemo(() => {
    const words = searchWords(search);
    const holds = ({ fullName, nationalId }, word) => searchKey(fullName + (nationalId ?? '')).includes(word);
    return new Set(roll.filter((student) => words.every((word) => holds(student, word))));
  }, [roll, search]);

  return {
    searchBox: { value: search, onChange: setSearch, placeholder: t('students.search') },
    isFound: (student) => found.has(student),
  };
};
