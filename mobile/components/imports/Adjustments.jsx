import { useReference } from '../../hooks/useReference';
import { ActionRow, Rows, useLanguage } from '../ui';
import ColumnsSheet from './ColumnsSheet';
import CourseSheet from './CourseSheet';
import DefaultsSheet from './DefaultsSheet';
import ReadingSheet from './ReadingSheet';

const SHEETS = { columns: ColumnsSheet, reading: ReadingSheet, defaults: DefaultsSheet, course: CourseSheet };
const ICONS = {
  columns: 'grid-outline',
  reading: 'options-outline',
  defaults: 'color-fill-outline',
  course: 'book-outline',
};

// Everything about an import that can be changed, each with its present state, and each behind one row.
const Adjustments = ({ flow, openSheet, onOpen }) => {
  const { t, format } = useLanguage();
  const { nameOf } = useReference();
  const { kind, options, preview } = flow;
  const { sheet, encoding, dateOrder, columns } = preview.layout;
  const { gender, ...otherDefaults } = options.defaults;
  const defaultNames = Object.values(otherDefaults).map(kind === 'regions' ? String : nameOf);
  const OpenSheet = SHEETS[openSheet];

  const notes = {
    columns: t('imports.columns.note', { read: columns.filter(({ field }) => field).length, all: columns.length }),
    reading: format.parts(
      sheet,
      encoding && t(`imports.encoding.${encoding}`),
      dateOrder && t(`imports.reading.${dateOrder}`),
    ),
    defaults: format.parts(gender && t(`gender.${gender}`), ...defaultNames) || t('imports.defaults.note'),
    ...(kind === 'students' && { course: preview.courseTitle }),
  };

  return (
    <>
      <Rows title={t('imports.adjust')}>
        {Object.entries(notes).map(([name, note]) => (
          <ActionRow
            key={name}
            icon={ICONS[name]}
            title={t(`imports.${name}.title`)}
            note={note}
            onPress={() => onOpen(name)}
          />
        ))}
      </Rows>
      {OpenSheet && <OpenSheet flow={flow} title={t(`imports.${openSheet}.title`)} onClose={() => onOpen(null)} />}
    </>
  );
};

export default Adjustments;
