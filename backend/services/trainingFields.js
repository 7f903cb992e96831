import { findRows } from '../../common/queries/rows.js';
import { allNames } from '../../common/rules/reference.js';
import { uniqueKey } from '../../common/rules/text.js';
import { createItem } from './referenceService.js';

const TRAINING_FIELDS = [
  ['Inland fishing techniques', 'Techniques de pêche continentale', 'تقنيات الصيد القاري'],
  ['Fish farming', 'Pisciculture', 'الاستزراع السمكي'],
  ['Fish processing', 'Transformation du poisson', 'تحويل الأسماك'],
  [
    'Cooperative management and administration',
    'Gestion et administration des coopératives',
    'تسيير التعاونيات وإدارتها',
  ],
  ['Responsible fishing', 'Pêche responsable', 'الصيد المسؤول'],
];

/** Adds those of the programme's five training fields that the list lacks under any of their names. */
export const addTrainingFields = async (tx) => {
  const known = new Set((await findRows(tx.db, 'specialties', {})).flatMap(allNames).map(uniqueKey));
  const lacking = TRAINING_FIELDS.filter((names) => !names.some((name) => known.has(uniqueKey(name))));
  const items = [];
  for (const [nameEn, nameFr, nameAr] of lacking) {
    items.push(await createItem(tx, 'specialties', { name: nameEn, nameEn, nameFr, nameAr }));
  }
  return { items };
};
