import { router } from 'expo-router';
import { useState } from 'react';
import RequirePermission from '../../components/accounts/RequirePermission';
import ProjectSheet from '../../components/projects/ProjectSheet';
import { EmptyState, RecordList, Screen, useLanguage } from '../../components/ui';
import { useReference } from '../../hooks/useReference';

const open = ({ id }) => router.push(`/reports/projects/${id}`);

// The projects. Each opens its progress table, where it is set up.
const ProjectsScreen = () => {
  const { t, format } = useLanguage();
  const { projects, nameOf, query } = useReference();
  const [isAdding, setAdding] = useState(false);
  const add = { label: t('projects.add'), icon: 'add', onPress: () => setAdding(true) };

  const card = ({ id, funder, startDate }) => ({
    title: nameOf(id),
    note: format.parts(funder, t('projects.since', { date: format.date(startDate) })),
  });

  return (
    <RequirePermission permission="administer">
      <Screen title={t('projects.title')} back="/settings" width="detail" scroll={false} primaryAction={add}>
        <RecordList
          records={projects}
          query={query}
          card={card}
          empty={
            <EmptyState icon="flag-outline" title={t('projects.empty')} message={t('projects.purpose')} action={add} />
          }
          onOpen={open}
        />
        {isAdding && <ProjectSheet project={{}} onAdded={open} onClose={() => setAdding(false)} />}
      </Screen>
    </RequirePermission>
  );
};

export default ProjectsScreen;
