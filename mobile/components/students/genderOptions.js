import { GENDERS } from '../../../common/rules/fields.js';

export const genderOptions = (t) => GENDERS.map((value) => ({ value, label: t(`gender.${value}`) }));
