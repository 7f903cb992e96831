import { yupResolver } from '@hookform/resolvers/yup';
import { useState } from 'react';
import { useForm } from 'react-hook-form';
import { localName, referenceSchemas } from '../../../common/rules/reference.js';
import { useSubmit } from '../../hooks/useSubmit';
import { send } from '../../stores/register';
import { Button, Form, FormField, Notice, notify, Sheet, useLanguage } from '../ui';

const TRANSLATIONS = ['nameAr', 'nameFr', 'nameEn'];

// Adds or renames an item of a reference list. `item` has an id when it exists; `parentField` is a FormField's props.
const ItemSheet = ({ table, item, title, parentField, onClose }) => {
  const { t, language } = useLanguage();
  const schema = referenceSchemas[table];
  const blank = { ...schema.getDefault(), ...item };
  const form = useForm({ resolver: yupResolver(schema), defaultValues: blank });
  const [showsTranslations, setShowsTranslations] = useState(TRANSLATIONS.some((name) => item[name]));
  const [newer, setNewer] = useState(null);

  const rename = async (values) => {
    try {
      await send('put', `/${table}/${item.id}`, { ...values, updatedAt: (newer ?? item).updatedAt });
      onClose();
    } catch (error) {
      if (!error.current) throw error;
      setNewer(error.current);
    }
  };

  const add = async (values, { another } = {}) => {
    await send('post', `/${table}`, values);
    if (!another) return onClose();
    notify.success(t('reference.added', { name: values.name }));
    form.setFocus('name');
    form.reset(
      { ...blank, ...(parentField && { [parentField.name]: values[parentField.name] }) },
      { keepFieldsRef: true },
    );
  };

  const [submit, isSaving] = useSubmit(form, item.id ? rename : add);

  const footer = (
    <>
      {!item.id && (
        <Button variant="outline" label={t('reference.saveAndAdd')} onPress={() => submit({ another: true })} />
      )}
      <Button label={t('actions.save')} loading={isSaving} onPress={submit} />
    </>
  );

  return (
    <Sheet title={title} onClose={onClose} footer={footer}>
      <Form onSubmit={submit}>
        {newer && (
          <Notice
            tone="warning"
            title={t('errors.updated_elsewhere')}
            message={t('reference.renamedElsewhere', { name: localName(newer, language) })}
          />
        )}
        <FormField control={form.control} name="name" label={t('field.name')} autoFocus />
        {parentField && <FormField control={form.control} {...parentField} />}
        {showsTranslations ? (
          TRANSLATIONS.map((name) => (
            <FormField key={name} control={form.control} name={name} label={t(`reference.${name}`)} optional />
          ))
        ) : (
          <Button
            variant="text"
            icon="language-outline"
            label={t('reference.otherNames')}
            onPress={() => setShowsTranslations(true)}
          />
        )}
      </Form>
    </Sheet>
  );
};

export default ItemSheet;
