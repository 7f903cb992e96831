import { NAME_FIELDS } from '../../../common/rules/reference.js';
import { send } from '../../stores/register';
import { pick } from '../forms/inputs';
import { useEditor } from '../forms/useEditor';
import { useLanguage } from '../ui';

const TRANSLATIONS = Object.values(NAME_FIELDS);

/**
 * Which of an item's names its form shows. The `main` one is that which a user of `language` sees in the lists.
 * When that is a translation, the plain `name` is among the `others`, unless it only repeats one, which it then `follows`.
 */
export const nameFieldsOf = (item, language) => {
  const main = NAME_FIELDS[language];
  if (!item[main]) return { main: 'name', others: TRANSLATIONS };
  const others = TRANSLATIONS.filter((field) => field !== main);
  const follows = [main, ...others].find((field) => item[field] === item.name);
  return { main, others: follows ? others : [...others, 'name'], follows };
};

/** The `useEditor` of an `item` that is named in three languages, with its `names` and a way to `update` it. */
export const useItemEditor = ({ table, item, schema, toInputs = (values) => values }) => {
  const { main, others, follows } = nameFieldsOf(item, useLanguage().language);
  const rules = schema.omit(follows ? ['name'] : []);
  const editor = useEditor({
    draft: [table, item.id ?? 'new', item.parentId ?? item.projectId].filter(Boolean).join(':'),
    table,
    record: item.id && item,
    start: item,
    schema: rules.shape({ [main]: rules.fields[main].required() }),
    toInputs: (shown) => toInputs(pick({ ...rules.getDefault(), ...shown }, [main, ...Object.keys(rules.fields)])),
  });

  const update = ({ changes, updatedAt }) => {
    const plainName = changes[follows] && { name: changes[follows] };
    return send('put', `/${table}/${item.id}`, { ...changes, ...plainName, updatedAt });
  };
  return { ...editor, names: { main, others }, update };
};
