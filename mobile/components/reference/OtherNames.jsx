import { useState } from 'react';
import { useWatch } from 'react-hook-form';
import { Button, FormField, useLanguage } from '../ui';

// The translations of a `useItemEditor`'s name, behind a button until there is one.
const OtherNames = ({ editor: { form, names } }) => {
  const { t } = useLanguage();
  const hasOthers = useWatch({ control: form.control, name: names.others, compute: (typed) => typed.some(Boolean) });
  const [isShown, setShown] = useState(false);
  if (hasOthers && !isShown) setShown(true);

  if (!isShown)
    return (
      <Button variant="text" icon="language-outline" label={t('reference.otherNames')} onPress={() => setShown(true)} />
    );
  return names.others.map((name) => (
    <FormField
      key={name}
      control={form.control}
      name={name}
      label={t(`reference.${name}`)}
      optional={name !== 'name'}
    />
  ));
};

export default OtherNames;
