import { useState } from 'react';
import { columnLetter, importFieldLabel, importFieldsWith, NAME_PARTS } from '../../../common/rules/imports.js';
import { useReference } from '../../hooks/useReference';
import { useQuestions } from '../questions/useQuestions';
import { SelectField, useLanguage } from '../ui';
import OptionsSheet from './OptionsSheet';

const FROM_SEVERAL_COLUMNS = [...NAME_PARTS, 'gender', 'phone'];

// What each column of the file is read as.
const ColumnsSheet = ({ flow: { kind, preview, adjust }, ...sheet }) => {
  const { t, format } = useLanguage();
  const { columns } = preview.layout;
  const [chosen, setChosen] = useState(null);
  const fields = chosen ?? columns.map(({ field }) => field);
  const { nameOf } = useReference();
  const options = importFieldsWith(kind, useQuestions('student')).map((value) => ({
    value,
    label: importFieldLabel(t, value, nameOf),
  }));

  // Any other field comes from one column, so giving it to this one takes it from the last.
  const assign = (column, field) =>
    setChosen(
      fields.map((other, index) => {
        if (index === column) return field;
        return other === field && !FROM_SEVERAL_COLUMNS.includes(field) ? null : other;
      }),
    );

  return (
    <OptionsSheet {...sheet} onApply={chosen && (() => adjust({ columns: chosen }))}>
      {columns.map(
        ({ heading, example, reason }, index) =>
          Boolean(heading || example) && (
            <SelectField
              key={index}
              label={heading || t('imports.columns.column', { letter: columnLetter(index) })}
              hint={format.parts(
                t('imports.columns.column', { letter: columnLetter(index) }),
                example,
                t(`imports.columns.reason.${fields[index] === columns[index].field ? reason : 'chosen'}`),
              )}
              placeholder={t('imports.columns.unread')}
              options={options}
              value={fields[index]}
              onChange={(field) => assign(index, field)}
            />
          ),
      )}
    </OptionsSheet>
  );
};

export default ColumnsSheet;
