import { router, useLocalSearchParams, useNavigation } from 'expo-router';
import { levelBelow } from '../../../common/rules/reference.js';
import ReferenceScreen from '../../components/reference/ReferenceScreen';
import { Pill, PillRow, useLanguage } from '../../components/ui';
import { useReference } from '../../hooks/useReference';

// Each level is a screen of its own, so that the browser's Back and Android's climb one level.
const open = (parentId) => router.push({ pathname: '/settings/regions', params: { parentId } });

/** Returns to the screen of a higher level, or becomes that level when a search or an address skipped it. */
const climbTo = (navigation, parentId) => {
  const { routes, index } = navigation.getState();
  const isWanted = ({ name, params }) => name === routes[index].name && (params?.parentId ?? null) === parentId;
  const place = routes.findLastIndex(isWanted);
  if (place < 0) navigation.setParams({ parentId: parentId ?? undefined });
  else if (place < index) navigation.pop(index - place);
};

// The tree of places, one level at a time.
const RegionsScreen = () => {
  const { t, format } = useLanguage();
  const navigation = useNavigation();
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
      <Pill label={t('reference.allStates')} icon="map-outline" onPress={() => climbTo(navigation, null)} />
      {path.map(({ id }) => (
        <Pill key={id} label={nameOf(id)} active={id === parent.id} onPress={() => climbTo(navigation, id)} />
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
      back={parent ? () => climbTo(navigation, parent.parentId) : '/settings'}
      actions={[importAction]}
    />
  );
};

export default RegionsScreen;
