import { useState } from 'react';
import { useWatch } from 'react-hook-form';
import { localName, NAME_FIELDS, referenceSchemas } from '../../../common/rules/reference.js';
import { send } from '../../stores/register';
import EditorSheet from '../forms/EditorSheet';
import { pick } from '../forms/inputs';
import { useEditor } from '../forms/useEditor';
import { useSave } from '../forms/useSave';
import NeedsConnection from '../sync/NeedsConnection';
import { Button, FormField, notify, useLanguage } from '../ui';

const TRANSLATIONS = Object.values(NAME_FIELDS);

/**
 * Which of an item's names its form shows. The `main` one is that which a user of `language` sees in the lists.
 * When that is a translation, the plain `name` is among the `others`, unless it only repeats one, which it then `follows`.
 */
const nameFieldsOf = (item, language) => {
  const main = NAME_FIELDS[language];
  if (!item[main]) return { main: 'name', others: TRANSLATIONS };
  const others = TRANSLATIONS.filter((field) => field !== main);
  const follows = [main, ...others].find((field) => item[field] === item.name);
  return { main, others: follows ? others : [...others, 'name'], follows };
};

// Adds or renames an item of a reference list. `item` has an id when it exists; `parentField` is a FormField's props.
const ItemSheet = ({ table, item, title, parentField, onClose }) => {
  const { t, language } = useLanguage();
  const { main, others, follows } = nameFieldsOf(item, language);
  const rules = referenceSchemas[table].omit(follows ? ['name'] : []);
  const editor = useEditor({
    draft: [table, item.id ?? 'new', item.parentId].filter(Boolean).join(':'),
    table,
    record: item.id && item,
    start: item,
    schema: rules.shape({ [main]: rules.fields[main].required() }),
    toInputs: (shown) => pick({ ...rules.getDefault(), ...shown }, [main, ...Object.keys(rules.fields)]),
  });
  const { control } = editor.form;
  const hasOthers = useWatch({ control, name: others, compute: (names) => names.some(Boolean) });
  const [showsOthers, setShowsOthers] = useState(false);
  if (hasOthers && !showsOthers) setShowsOthers(true);

  const rename = async ({ changes, updatedAt }) => {
    const plainName = changes[follows] && { name: changes[follows] };
    await send('put', `/${table}/${item.id}`, { ...changes, ...plainName, updatedAt });
    onClose();
  };

  const add = async ({ values, hasNext, startNext }, addsAnother) => {
    const goesOn = addsAnother || hasNext;
    if (goesOn) startNext({ ...item, ...(parentField && pick(values, [parentField.name])) });
    await send('post', `/${table}`, values);
    if (goesOn) notify.success(t('reference.added', { name: localName(values, language) }));
    else onClose();
  };

  const [submit, isSaving] = useSave(editor, item.id ? rename : add);

  return (
    <EditorSheet
      editor={editor}
      title={title}
      isSaving={isSaving}
      otherButton={
        !item.id && <Button variant="outline" label={t('reference.saveAndAdd')} onPress={() => submit(true)} />
      }
      onSubmit={submit}
      onClose={onClose}
    >
      <NeedsConnection />
      <FormField control={control} name={main} label={t('field.name')} autoFocus />
      {parentField && <FormField control={control} {...parentField} />}
      {showsOthers ? (
        others.map((name) => (
          <FormField
            key={name}
            control={control}
            name={name}
            label={t(`reference.${name}`)}
            optional={name !== 'name'}
          />
        ))
      ) : (
        <Button
          variant="text"
          icon="language-outline"
          label={t('reference.otherNames')}
          onPress={() => setShowsOthers(true)}
        />
      )}
    </EditorSheet>
  );
};

export default ItemSheet;
