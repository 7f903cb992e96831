import { useState } from 'react';
import { useCan } from '../../hooks/useCan';
import { useReference } from '../../hooks/useReference';
import { referenceOptions } from '../places/referenceOptions';
import { Button, Notice, OptionList, Sheet, useLanguage } from '../ui';

const PARENT_LEVELS = { village: 'municipality', cooperative: 'village' };

// Offers an administrator to add an unknown value to its list, where the file puts it or where they say.
const CreateValue = ({ entry: { field, value, creates }, onDecide }) => {
  const { t, format } = useLanguage();
  const reference = useReference();
  const mayCreate = useCan('administer');
  const [isPlacing, setPlacing] = useState(false);
  if (!mayCreate) return <Notice tone="neutral" message={t('imports.unknown.askAdministrator')} />;
  if (field === 'project') return <Notice tone="neutral" message={t('imports.unknown.addProject')} />;

  const placesUpFrom = (id) => reference.pathNames(id).reverse();
  const parentOptions = () =>
    referenceOptions(
      reference,
      reference.regions.filter(({ level }) => level === PARENT_LEVELS[field]),
    ).map((option) => ({ ...option, note: format.parts(...placesUpFrom(option.value).slice(1)) }));
  const place = format.parts(...placesUpFrom(creates?.parentId));
  // A village that this import creates has no id that outlasts the preview.
  const create = () =>
    creates ? onDecide({ create: true, parentId: place ? creates.parentId : null }) : setPlacing(true);

  return (
    <>
      <Notice
        icon="add-circle-outline"
        title={t('imports.unknown.creates', { names: creates?.names.join(t('imports.comma')) ?? value })}
        message={place && t('imports.unknown.under', { place })}
        action={{ label: t('imports.unknown.create'), onPress: create }}
      />
      {creates && field in PARENT_LEVELS && (
        <Button variant="text" label={t('imports.unknown.elsewhere')} onPress={() => setPlacing(true)} />
      )}
      {isPlacing && (
        <Sheet tall title={t(`imports.unknown.where.${field}`)} scroll={false} onClose={() => setPlacing(false)}>
          <OptionList
            options={parentOptions()}
            selected={[]}
            onPick={(parentId) => onDecide({ create: true, parentId })}
          />
        </Sheet>
      )}
    </>
  );
};

export default CreateValue;
