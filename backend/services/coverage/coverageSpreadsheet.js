import { getReference } from '../../../common/queries/reference.js';
import { todayOf } from '../../../common/queries/settings.js';
import { COVERAGE_COUNTS, coverageHeading } from '../../../common/rules/coverage.js';
import { indexReference, localName } from '../../../common/rules/reference.js';
import { scopeOf } from '../../../common/scope/within.js';
import { writeSpreadsheet } from '../reports/spreadsheet.js';

export const coverageSpreadsheet = async (db, { level, filters, items }, { language, t }) => {
  const { nameOf } = indexReference(await getReference(db), language);
  const ownPlaces = Object.values(scopeOf(db)?.places ?? {}).flat();
  const columns = [
    { title: coverageHeading(level, t), width: 32, of: (row) => localName(row, language) },
    level === 'cooperative' && { title: t('field.village'), width: 24, of: ({ villageId }) => nameOf(villageId) },
    ...COVERAGE_COUNTS.map((count) => ({
      title: t(`coverage.column.${count}`),
      type: 'number',
      of: (row) => row[count],
    })),
    { title: t('coverage.column.lastSession'), type: 'date', of: ({ lastSession }) => lastSession },
    filters.projectId && { title: t('field.project'), width: 28, of: () => nameOf(filters.projectId) },
  ].filter(Boolean);
  const rows = items.map((row) => columns.map(({ of }) => of(row)));
  const places = [...new Set([...ownPlaces, filters.regionId])].map(nameOf).filter(Boolean);

  return {
    nameParts: [t('coverage.title'), places.join(', '), await todayOf(db, Date.now())],
    extension: 'xlsx',
    body: writeSpreadsheet([{ name: t('coverage.title'), columns, rows }], language),
  };
};
