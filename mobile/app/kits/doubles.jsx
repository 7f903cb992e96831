import { router } from 'expo-router';
import { renumbered } from '../../../common/rules/outcomes.js';
import RequirePermission from '../../components/accounts/RequirePermission';
import { announceSaved } from '../../components/forms/announceSaved';
import DeleteHandovers from '../../components/kits/DeleteHandovers';
import { ActionRow, EmptyState, Loaded, Rows, Screen, Text, useAction, useLanguage } from '../../components/ui';
import { useRead } from '../../hooks/useRead';
import { useReference } from '../../hooks/useReference';
import { refresh, saveAll } from '../../stores/register';

const asEdit = ([seen, nthTime]) => ['updateHandover', { id: seen.id, updatedAt: seen.updatedAt, seen, nthTime }];

const Double = ({ double: { studentId, fullName, itemId, handovers } }) => {
  const { t, format } = useLanguage();
  const item = useReference().nameOf(itemId);
  const [keep, isKeeping] = useAction(() => announceSaved(saveAll(renumbered(handovers).map(asEdit))));

  return (
    <Rows>
      <ActionRow
        icon="person-outline"
        title={fullName}
        note={item}
        onPress={() => router.push(`/students/${studentId}`)}
      />
      {handovers.map((handover) => (
        <ActionRow
          key={handover.id}
          icon="cube-outline"
          title={handover.title ?? t('access.heldElsewhere')}
          note={format.parts(
            format.date(handover.handedOn),
            t('kits.quantity', { number: format.number(handover.quantity) }),
          )}
          controls={!handover.elsewhere && <DeleteHandovers handovers={[handover]} />}
        />
      ))}
      <ActionRow icon="checkmark-done-outline" title={t('kits.doubles.keep')} loading={isKeeping} onPress={keep} />
    </Rows>
  );
};

// Those who got an item twice from givers unaware of each other. Settling some brings up the next.
const DoubleHandoversScreen = () => {
  const { t } = useLanguage();
  const query = useRead('/double-handovers');
  return (
    <RequirePermission permission="edit">
      <Screen title={t('kits.doubles.title')} back="/" width="form" onRefresh={refresh}>
        <Loaded query={query}>
          {({ items }) =>
            items.length === 0 ? (
              <EmptyState icon="checkmark-done-outline" title={t('kits.doubles.none')} />
            ) : (
              <>
                <Text tone="quiet">{t('kits.doubles.hint')}</Text>
                {items.map((double) => (
                  <Double key={double.studentId + double.itemId} double={double} />
                ))}
              </>
            )
          }
        </Loaded>
      </Screen>
    </RequirePermission>
  );
};

export default DoubleHandoversScreen;
