import { useState } from 'react';
import { questionIdOf } from '../../../common/records/answers.js';
import { importFieldLabel, importFieldsWith, MATCHED_LISTS } from '../../../common/rules/imports.js';
import { LEVELS, localName } from '../../../common/rules/reference.js';
import { useReference } from '../../hooks/useReference';
import { useQuestions } from '../questions/useQuestions';
import { IconButton, TextField, useLanguage } from '../ui';
import MatchSheet from './MatchSheet';

const NOT_TYPED = ['recordId', 'enrollIn'];
const PICKED = ['gender', 'village', 'coursePlace', ...Object.keys(MATCHED_LISTS)];
const KEYPADS = { phone: 'tel', age: 'numeric', birthYear: 'numeric', sessions: 'numeric', daysPresent: 'numeric' };

// A row's cells as text. One that names something of the register can also be picked from its list.
const CellFields = ({ kind, texts, problems, onChange }) => {
  const { t, format, language } = useLanguage();
  const { find, nameOf, pathNames } = useReference();
  const [picking, setPicking] = useState(null);
  const errorOf = (field) => problems.find((problem) => problem.field === field)?.message;
  const choicesOf = (field) => find(questionIdOf(field))?.choices.map((choice) => localName(choice, language)) ?? [];
  // Those at fault come first, where they are seen without scrolling. They don't move as they are mended.
  const [atFault] = useState(problems.map(({ field }) => field));
  const fields = importFieldsWith(kind, useQuestions('student'))
    .filter((field) => !NOT_TYPED.includes(field) && (field in texts || atFault.includes(field)))
    .sort((a, b) => atFault.includes(b) - atFault.includes(a));

  const pick = ({ to }) => {
    setPicking(null);
    // With its whole path, a village cannot be taken for a namesake.
    if (picking === 'village') onChange(Object.fromEntries(pathNames(to).map((name, depth) => [LEVELS[depth], name])));
    else if (picking === 'coursePlace') onChange({ coursePlace: pathNames(to).reverse().join(', ') });
    else onChange({ [picking]: picking === 'gender' ? t(`gender.${to}`) : nameOf(to) });
  };

  const renderField = (field) => {
    const label = importFieldLabel(t, field, nameOf);
    const end = kind !== 'regions' && PICKED.includes(field) && (
      <IconButton
        icon="list-outline"
        label={t('imports.mend.pick', { field: label })}
        onPress={() => setPicking(field)}
      />
    );
    return (
      <TextField
        key={field}
        {...{ label, end }}
        value={texts[field]}
        error={errorOf(field)}
        hint={format.parts(...choicesOf(field))}
        keypad={KEYPADS[field]}
        maxLength={300}
        onChange={(text) => onChange({ [field]: text })}
      />
    );
  };

  return (
    <>
      {fields.map(renderField)}
      {picking && (
        <MatchSheet
          entry={{ field: picking, value: importFieldLabel(t, picking) }}
          onDecide={pick}
          onClose={() => setPicking(null)}
        />
      )}
    </>
  );
};

export default CellFields;
