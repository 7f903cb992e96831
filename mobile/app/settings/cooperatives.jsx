import VillageField from '../../components/places/VillageField';
import ReferenceScreen from '../../components/reference/ReferenceScreen';
import { useLanguage } from '../../components/ui';
import { useReference } from '../../hooks/useReference';

// The cooperatives, each in its village.
const CooperativesScreen = () => {
  const { t, format } = useLanguage();
  const { pathNames } = useReference();
  return (
    <ReferenceScreen
      table="cooperatives"
      parentField={{ name: 'villageId', as: VillageField, label: t('field.village') }}
      noteOf={({ villageId }) => format.parts(...pathNames(villageId).reverse())}
    />
  );
};

export default CooperativesScreen;
