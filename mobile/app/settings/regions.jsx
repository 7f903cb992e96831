import { router, useLocalSearchParams } from 'expo-router';
import { levelBelow } from '../../../common/rules/reference.js';
import ReferenceScreen from '../../components/reference/ReferenceScreen';
import { Pill, PillRow, useLanguage } from '../../components/ui';
import { useReference } from '../../hooks/useReference';

const open = (parentId) => router.setParams({ parentId: parentId ?? undefined });

// The tree of places, one level at a time.
const RegionsScreen = () => {
  const { t, format } = useLanguage();
  const { pathOf, pathNames, nameOf } = useReference();
  const path = pathOf(useLocalSearchParams().parentId);
  const parent = path.at(-1);
  const children = { level: levelBelow(parent?.level), parentId: parent?.id ?? null };
  const importAction = {
    label: t('reference.importPlaces'),
    icon: 'push-outline',
    onPress: () => router.push('/import/places'),
  };

  const trail = parent && (
    <PillRow wrap>
      <Pill label={t('reference.allStates')} icon="map-outline" onPress={() => open(null)} />
      {path.map(({ id }) => (
        <Pill key={id} label={nameOf(id)} active={id === parent.id} onPress={() => open(id)} />
      ))}
    </PillRow>
  );

  return (
    <ReferenceScreen
      key={parent?.id}
      table="regions"
      noun={children.level}
      filters={children}
      newItem={children}
      header={trail}
      searchLabel={t('reference.searchPlaces')}
      noteOf={(region, isFound) =>
        format.parts(t(`level.${region.level}`), ...(isFound ? pathNames(region.parentId).reverse() : []))
      }
      opener={(region) => levelBelow(region.level) && (() => open(region.id))}
      back={parent ? () => open(parent.parentId) : '/settings'}
      actions={[importAction]}
    />
  );
};

export default RegionsScreen;
