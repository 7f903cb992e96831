import { router } from 'expo-router';
import { useState } from 'react';
import { earlierCoursesNote } from '../../../common/locales/progressWording.js';
import { SUBGROUPS, termsOf } from '../../../common/rules/projects.js';
import { localName } from '../../../common/rules/reference.js';
import { useAddressFilters } from '../../hooks/useAddressFilters';
import { useCan } from '../../hooks/useCan';
import { useRead } from '../../hooks/useRead';
import { read, send } from '../../stores/register';
import WorkplacesLine from '../places/WorkplacesLine';
import { useDeletion } from '../records/useDeletion';
import CurrentReport from '../reports/CurrentReport';
import { openNames } from '../reports/openNames';
import { ActionRow, Badge, Card, EmptyState, Grid, Notice, Rows, Screen, useAction, useLanguage } from '../ui';
import IndicatorSheet from './IndicatorSheet';
import ProgressTable from './ProgressTable';
import ProjectSheet from './ProjectSheet';

const NoIndicators = ({ projectId }) => {
  const { t } = useLanguage();
  const mayAdd = useCan('administer');
  const [onPress, loading] = useAction(() => send('post', `/projects/${projectId}/usual-indicators`));
  return (
    <Card>
      <EmptyState
        icon="flag-outline"
        title={t('projects.noIndicators')}
        message={t(mayAdd ? 'projects.usualHint' : 'projects.askForIndicators')}
        action={mayAdd && { label: t('projects.addUsual'), onPress, loading }}
      />
    </Card>
  );
};

const SetupRows = ({ projectId, onAddIndicator }) => {
  const { t } = useLanguage();
  const { data: courses } = useRead('/courses', { projectId, pageSize: 1 });
  return (
    <Grid columns={1} wideColumns={2}>
      <Rows>
        <ActionRow
          icon="book-outline"
          title={t('projects.courses.title')}
          end={courses && <Badge label={t('projects.courses.count', { count: courses.total })} />}
          onPress={() => router.push(`/reports/projects/${projectId}/courses`)}
        />
      </Rows>
      <Rows>
        <ActionRow icon="add" title={t('projects.addIndicator')} onPress={onAddIndicator} />
      </Rows>
    </Grid>
  );
};

// A project's progress table, where an administrator also sets the project up.
const ProjectProgress = ({ project }) => {
  const wording = useLanguage();
  const { t, language } = wording;
  const [mayRead, mayEdit] = [useCan('read'), useCan('administer')];
  const { filters, setFilters } = useAddressFilters([], ['from', 'to']);
  const { data: settings } = useRead('/settings');
  const [isEditing, setEditing] = useState(false);
  const [indicator, setIndicator] = useState(null);
  const [editIndicator] = useAction(async ({ indicatorId }) =>
    setIndicator(await read('/indicators/:id', { id: indicatorId })),
  );
  const { id: projectId } = project;
  const name = localName(project, language);
  const edit = { label: t('actions.edit'), icon: 'create-outline', onPress: () => setEditing(true) };
  const deletion = useDeletion({
    name,
    list: '/settings/projects',
    describe: () => t('projects.deleteMessage'),
    remove: () => send('delete', `/projects/${projectId}`),
  });

  const table = (progress, actions) => {
    const open = ({ item, span, group }) =>
      openNames(
        progress,
        { ...item.filters, projectId, ...progress.spans[span], figure: item.figure, ...SUBGROUPS[group] },
        wording,
      );
    if (progress.items.length === 0) return <NoIndicators projectId={projectId} />;
    return (
      <>
        {actions}
        {progress.earlierCourses > 0 && <Notice tone="warning" message={earlierCoursesNote(progress, wording)} />}
        <ProgressTable progress={progress} onOpen={mayRead ? open : undefined} onEdit={mayEdit && editIndicator} />
      </>
    );
  };

  return (
    <Screen title={name} subtitle={project.funder} back="/reports" actions={mayEdit ? [edit, deletion] : []}>
      {mayEdit && <SetupRows projectId={projectId} onAddIndicator={() => setIndicator({})} />}
      <CurrentReport
        route="/projects/:id/progress"
        params={{ id: projectId, from: filters.from, to: filters.to }}
        firstMonth={project.yearStartMonth}
        toKeep={{ projectId, progress: true }}
        onPeriod={setFilters}
        tools={<WorkplacesLine />}
      >
        {table}
      </CurrentReport>
      {isEditing && <ProjectSheet project={project} onClose={() => setEditing(false)} />}
      {indicator && settings && (
        <IndicatorSheet
          project={project}
          terms={termsOf(settings, project)}
          indicator={indicator}
          onClose={() => setIndicator(null)}
        />
      )}
    </Screen>
  );
};

export default ProjectProgress;
