import { DATE_ORDERS, ENCODINGS } from '../../../common/rules/imports.js';
import { CheckField, ChoiceField, describeError, Notice, SelectField, useLanguage } from '../ui';
import OptionsSheet from './OptionsSheet';

const HEADER_ROWS = Array.from({ length: 51 }, (_, row) => row);

// The sheet, encoding, header and date order. Each change is tried at once, since it can alter the others.
const ReadingSheet = ({ flow: { kind, options, preview, error, adjust }, ...sheet }) => {
  const { t } = useLanguage();
  const { layout } = preview;

  const choiceOf = (name, values, labelOf, forgotten) => ({
    label: t(`imports.reading.${name}`),
    options: values.map((value) => ({ value, label: labelOf(value) })),
    value: options[name] ?? layout[name],
    onChange: (value) => adjust({ ...forgotten, [name]: value }),
  });
  const automatic = t('imports.reading.automatic');
  const rowLabel = (row) => (row === 0 ? t('imports.reading.noHeader') : t('imports.row', { row }));

  return (
    <OptionsSheet {...sheet}>
      {error && <Notice tone="danger" message={describeError(error)} />}
      {layout.sheets.length > 1 && (
        <SelectField
          placeholder={automatic}
          {...choiceOf('sheet', layout.sheets, String, { headerRow: null, columns: null })}
        />
      )}
      {layout.encoding && (
        <SelectField
          placeholder={automatic}
          hint={t('imports.reading.encodingHint')}
          {...choiceOf('encoding', ENCODINGS, (name) => t(`imports.encoding.${name}`))}
        />
      )}
      <SelectField placeholder={automatic} {...choiceOf('headerRow', HEADER_ROWS, rowLabel, { columns: null })} />
      {kind !== 'regions' && (
        <ChoiceField {...choiceOf('dateOrder', DATE_ORDERS, (order) => t(`imports.reading.${order}`))} />
      )}
      <CheckField
        label={t('imports.reading.fillDown')}
        hint={t('imports.reading.fillDownHint')}
        value={Boolean(options.fillDown)}
        onChange={(fillDown) => adjust({ fillDown })}
      />
    </OptionsSheet>
  );
};

export default ReadingSheet;
