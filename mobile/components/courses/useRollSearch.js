import { useMemo, useState } from 'react';
import { samePhone, searchedPhone } from '../../../common/rules/phones.js';
import { holdsWords, nameKeyOfAll, searchWords } from '../../../common/rules/text.js';
import { useLanguage } from '../ui';

/** Searches a course's roll as the register is searched. Gives a SearchBox's props, and whether a student `isFound`. */
export const useRollSearch = (roll) => {
  const { t } = useLanguage();
  const [search, setSearch] = useState('');
  const found = useMemo(() => {
    const words = searchWords(search);
    const digits = searchedPhone(search)?.digits;
    const isFound = ({ fullName, nationalId, phone }) =>
      holdsWords(nameKeyOfAll([fullName, nationalId ?? '']), words) ||
      (digits && (phone?.includes(digits) || samePhone(phone, digits)));
    return new Set(words.length > 0 ? roll.filter(isFound) : roll);
  }, [roll, search]);

  return {
    searchBox: { value: search, onChange: setSearch, placeholder: t('students.search') },
    isFound: (student) => found.has(student),
  };
};
