import { allNames, localName } from '../../../common/rules/reference.js';
import ReferenceScreen from '../../components/reference/ReferenceScreen';
import useAddTrainingFields from '../../components/reference/useAddTrainingFields';
import { useLanguage } from '../../components/ui';

// The specialties, each with its names in the other languages.
const SpecialtiesScreen = () => {
  const { t, language } = useLanguage();
  const [addTrainingFields, isAdding] = useAddTrainingFields();
  return (
    <ReferenceScreen
      table="specialties"
      noteOf={(item) =>
        allNames(item)
          .filter((name) => name !== localName(item, language))
          .join('\n')
      }
      emptyAction={{ label: t('reference.addTrainingFields'), onPress: addTrainingFields, loading: isAdding }}
    />
  );
};

export default SpecialtiesScreen;
