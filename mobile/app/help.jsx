import { useMemo } from 'react';
import { helpSearcher } from '../../common/locales/helpSearch.js';
import { helpFor } from '../../common/locales/helpTopics.js';
import HelpTopic from '../components/help/HelpTopic';
import { EmptyState, Rows, Screen, SearchBox, useLanguage } from '../components/ui';
import { useAddressFilters } from '../hooks/useAddressFilters';
import { useSession } from '../stores/sessionStore';

// How to do each job that the user's role allows.
const HelpScreen = () => {
  const { t } = useLanguage();
  const role = useSession(({ user }) => user?.role);
  const { filters, setFilters } = useAddressFilters(['search']);
  const figuresOnly = useSession(({ user }) => user?.figuresOnly);
  const help = useMemo(() => helpFor(role, t, { figuresOnly }), [role, t, figuresOnly]);
  const search = useMemo(() => {
    const everyTopic = help.flatMap(({ topics }) => topics);
    return helpSearcher(everyTopic, t);
  }, [help, t]);
  const groups = filters.search ? [{ title: '', topics: search(filters.search) }] : help;

  return (
    <Screen
      title={t('settings.help')}
      subtitle={t('help.forRole', { role: t(`role.${role}`) })}
      back="/settings"
      width="form"
    >
      <SearchBox value={filters.search} placeholder={t('help.search')} onChange={(search) => setFilters({ search })} />
      {groups[0].topics.length > 0 ? (
        groups.map(({ title, topics }) => (
          <Rows key={title} title={title}>
            {topics.map((topic) => (
              <HelpTopic key={topic.name} topic={topic} />
            ))}
          </Rows>
        ))
      ) : (
        <EmptyState icon="help-buoy-outline" title={t('shell.noMatches')} message={t('help.noMatchesHint')} />
      )}
    </Screen>
  );
};

export default HelpScreen;
