import ReferenceScreen from '../../components/reference/ReferenceScreen';
import { SelectField, useLanguage } from '../../components/ui';
import { useReference } from '../../hooks/useReference';

// The subjects, each under its specialty.
const SubjectsScreen = () => {
  const { t } = useLanguage();
  const { specialties, nameOf } = useReference();
  const options = specialties.map(({ id }) => ({ value: id, label: nameOf(id) }));
  return (
    <ReferenceScreen
      table="subjects"
      parentField={{ name: 'specialtyId', as: SelectField, label: t('field.specialty'), options }}
      noteOf={({ specialtyId }) => nameOf(specialtyId)}
    />
  );
};

export default SubjectsScreen;
