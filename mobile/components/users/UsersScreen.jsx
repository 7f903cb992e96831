import { router } from 'expo-router';
import { useMemo } from 'react';
import { ROLES } from '../../../common/rules/permissions.js';
import { useAddressFilters } from '../../hooks/useAddressFilters';
import { usePagedRead } from '../../hooks/usePagedRead';
import { useReference } from '../../hooks/useReference';
import { bindFilters } from '../filters/bindFilters';
import ListFilters from '../filters/ListFilters';
import NoMatches from '../records/NoMatches';
import { FilterPill, RecordList, Row, Screen, Text, useLanguage } from '../ui';
import UserStatus from './UserStatus';

const accessOf = ({ role, figuresOnly, regionIds }, { t, format }, nameOf) =>
  format.parts(t(`role.${role}`), figuresOnly && t('field.figuresOnly'), ...regionIds.map(nameOf));

const layoutsIn = ({ t, format }, nameOf) => ({
  card: (user) => ({
    title: user.name,
    note: user.email,
    avatar: user.name,
    body: (
      <Row>
        <Text variant="note">{accessOf(user, { t, format }, nameOf)}</Text>
        <UserStatus user={user} />
      </Row>
    ),
  }),
  columns: [
    { key: 'name', title: t('field.name'), flex: 3 },
    { key: 'email', title: t('field.email'), flex: 4.5 },
    { key: 'role', title: t('field.role'), flex: 3, render: (user) => accessOf(user, { t, format }, nameOf) },
    {
      key: 'status',
      title: t('field.status'),
      flex: 2.5,
      render: (user) => (
        <Row>
          <UserStatus user={user} />
        </Row>
      ),
    },
  ].map((column) => ({ ...column, sortable: true })),
});

// Everyone who has an account.
const UsersScreen = () => {
  const { t, format } = useLanguage();
  const { nameOf } = useReference();
  const { filters, setFilters, clearFilters, sorting } = useAddressFilters(['search', 'role']);
  const bind = bindFilters(filters, setFilters);
  const users = usePagedRead('/users', filters);
  const layouts = useMemo(() => layoutsIn({ t, format }, nameOf), [t, format, nameOf]);
  const add = { label: t('users.add'), icon: 'add', onPress: () => router.push('/settings/users/new') };
  const roles = ROLES.map((value) => ({ value, label: t(`role.${value}`) }));

  return (
    <Screen title={t('users.title')} back="/settings" scroll={false} primaryAction={add}>
      <RecordList
        {...users}
        {...layouts}
        {...sorting}
        label={t('users.title')}
        header={
          <ListFilters search={{ ...bind('search'), placeholder: t('users.search') }}>
            <FilterPill {...bind('role')} label={t('field.role')} options={roles} />
          </ListFilters>
        }
        empty={<NoMatches title={t('shell.noMatches')} onClear={clearFilters} />}
        onOpen={({ id }) => router.push(`/settings/users/${id}`)}
      />
    </Screen>
  );
};

export default UsersScreen;
