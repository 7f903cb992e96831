import { referenceOptions } from '../../components/places/referenceOptions';
import ReferenceScreen from '../../components/reference/ReferenceScreen';
import { SelectField, useLanguage } from '../../components/ui';
import { useReference } from '../../hooks/useReference';

// The subjects, each under its specialty.
const SubjectsScreen = () => {
  const { t } = useLanguage();
  const reference = useReference();
  const options = referenceOptions(reference, reference.specialties);
  return (
    <ReferenceScreen
      table="subjects"
      parentField={{ name: 'specialtyId', as: SelectField, label: t('field.specialty'), options }}
      noteOf={({ specialtyId }) => reference.nameOf(specialtyId)}
    />
  );
};

export default SubjectsScreen;
