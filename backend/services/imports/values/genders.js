import { searchKey } from '../../../../common/rules/text.js';

const WORDS = {
  male: 'm h g male man men homme hommes masculin masc garçon mr monsieur ذكر ذ ذكور رجل مذكر',
  female: 'f female woman women femme femmes féminin fém fille mme mlle madame mrs ms أنثى أ ث إناث امرأة مؤنث',
};

const GENDER_OF = new Map(
  Object.entries(WORDS).flatMap(([gender, words]) => words.split(' ').map((word) => [searchKey(word), gender])),
);

export const readGender = (text) => {
  const key = searchKey(text);
  if (GENDER_OF.has(key)) return { value: GENDER_OF.get(key) };
  // As a questionnaire words its choices: "1. Homme", "Femme / أنثى".
  const [value, ...others] = new Set(text.match(/[\p{L}\p{M}]+/gu)?.map((word) => GENDER_OF.get(searchKey(word))));
  if (value && others.length === 0 && !/^\d+ \p{L}/u.test(text)) return { value };
  return { code: /^\d+$/.test(key) ? 'gender_coded' : 'gender_unknown' };
};
