import { useMemo } from 'react';
import { useAddressFilters } from '../../hooks/useAddressFilters';
import { usePagedRead } from '../../hooks/usePagedRead';
import { Badge, EmptyState, Notice, Pill, PillRow, RecordList, Row, Screen, Text, useLanguage } from '../ui';
import DeviceStatus from './DeviceStatus';
import RevokeButton from './RevokeButton';

const layoutsIn = (t, format) => {
  const nameOf = ({ device, sharedComputer }) =>
    format.parts(device ?? t('devices.unnamed'), sharedComputer && t('devices.shared'));
  const unsentBadge = ({ unsentCount }) =>
    unsentCount > 0 && <Badge tone="warning" label={t('toDo.unsentShort', { number: format.number(unsentCount) })} />;
  const revokeButton = (device) => <RevokeButton device={device} name={nameOf(device)} />;

  return {
    card: (device) => ({
      title: device.userName,
      note: nameOf(device),
      end: revokeButton(device),
      body: (
        <Row>
          <DeviceStatus device={device} />
          <Text variant="caption" tone="quiet">
            {device.lastSyncAt
              ? t('devices.synced', { when: format.relative(device.lastSyncAt) })
              : t('devices.neverSynced')}
          </Text>
          {unsentBadge(device)}
        </Row>
      ),
    }),
    columns: [
      { key: 'userName', title: t('users.one'), flex: 3 },
      { key: 'device', title: t('devices.one'), flex: 3.5, render: nameOf },
      { key: 'createdAt', title: t('devices.since'), flex: 2.25, render: ({ createdAt }) => format.date(createdAt) },
      {
        key: 'lastSyncAt',
        title: t('devices.lastSync'),
        flex: 3.5,
        render: ({ lastSyncAt }) => format.relative(lastSyncAt),
        badge: unsentBadge,
      },
      { key: 'status', title: t('field.status'), flex: 3, render: (device) => <DeviceStatus device={device} /> },
      { key: 'revoke', title: t('devices.lost'), flex: 1.5, render: revokeButton, sortable: false },
    ].map((column) => ({ sortable: true, ...column })),
  };
};

// Every device that is signed in, or may still hold the register.
const DevicesScreen = () => {
  const { t, format } = useLanguage();
  const { filters, setFilters, sorting } = useAddressFilters(['silent']);
  const devices = usePagedRead('/devices', filters);
  const layouts = useMemo(() => layoutsIn(t, format), [format, t]);

  return (
    <Screen title={t('devices.title')} back="/settings" scroll={false}>
      <RecordList
        {...devices}
        {...layouts}
        {...sorting}
        label={t('devices.title')}
        header={
          <>
            <Notice message={t('devices.intro')} />
            <PillRow>
              <Pill
                label={t('toDo.line.silentDevices.title')}
                active={Boolean(filters.silent)}
                onPress={() => setFilters({ silent: !filters.silent || null })}
              />
            </PillRow>
          </>
        }
        empty={<EmptyState icon="checkmark-done-outline" title={t('toDo.noSilentDevice')} />}
      />
    </Screen>
  );
};

export default DevicesScreen;
