import { keepPreviousData } from '@tanstack/react-query';
import { router } from 'expo-router';
import { View } from 'react-native';
import { groupName, yearName } from '../../../common/locales/reportWording.js';
import { MAX_PAGE_SIZE } from '../../../common/rules/filters.js';
import { periodAround } from '../../../common/rules/periodReport.js';
import { projectYearOf } from '../../../common/rules/projects.js';
import { localName } from '../../../common/rules/reference.js';
import { useCan } from '../../hooks/useCan';
import { useRead } from '../../hooks/useRead';
import { useReference } from '../../hooks/useReference';
import { useToday } from '../../hooks/useToday';
import IndicatorBars from '../projects/IndicatorBars';
import MonthlyTrend from '../reports/MonthlyTrend';
import { openNames } from '../reports/openNames';
import { Card, Grid, Row, Text, useLanguage } from '../ui';

const INDICATORS_SHOWN = 4;
const LARGE_REGISTER = 10_000;
const REST_MS = 5 * 60_000;

const TrendCard = ({ filters, today, enabled }) => {
  const wording = useLanguage();
  const mayRead = useCan('read');
  // The year that ends with this month.
  const period = periodAround('year', today, 0, (today.slice(5, 7) % 12) + 1);
  const params = { ...filters, ...period };
  const { data: report } = useRead('/reports/period', params, { enabled, placeholderData: keepPreviousData });
  if (!report?.totals.people) return null;

  const items = report.byMonth.map(({ key, people }) => ({
    key,
    value: people,
    label: groupName(report, 'byMonth', key, wording),
  }));
  const open = ({ key }) => openNames(report, { ...params, figure: 'people', breakdown: 'byMonth', key }, wording);
  return (
    <Card title={wording.t('dashboard.trend')}>
      <MonthlyTrend items={items} onPress={mayRead ? open : undefined} />
    </Card>
  );
};

const TargetsCard = ({ project, today, enabled }) => {
  const { t, format, language } = useLanguage();
  const params = { id: project.id, ...periodAround('quarter', today, 0, project.yearStartMonth) };
  const { data: progress } = useRead('/projects/:id/progress', params, { enabled });
  if (!progress) return null;

  const aimed = progress.items.filter(({ yearTarget, finalTarget }) => yearTarget || finalTarget);
  const open = { label: t('dashboard.openProgress'), onPress: () => router.push(`/reports/projects/${project.id}`) };
  const year = yearName(progress.year, project.yearStartMonth);
  return (
    <Card title={localName(project, language)} action={open}>
      {aimed.slice(0, INDICATORS_SHOWN).map((item) => (
        <View key={item.indicatorId}>
          <Row spread>
            <Text>{localName(item, language)}</Text>
            <Text variant="label">
              {item.yearTarget
                ? t('dashboard.inYear', { number: format.number(item.yearToDate), year })
                : t('dashboard.sinceStart', { number: format.number(item.sinceStart) })}
            </Text>
          </Row>
          <IndicatorBars item={item} />
        </View>
      ))}
    </Card>
  );
};

// What the dashboard adds at desk width: the monthly trend, and each project's progress to its targets.
const DeskFigures = ({ students, filters, isFiltered }) => {
  const today = useToday();
  const { projects } = useReference();
  const { data: indicators } = useRead('/indicators', { pageSize: MAX_PAGE_SIZE });
  // The server counts these anew after every change that arrives, which in a large register must not be each minute.
  const enabled = ({ state }) => students < LARGE_REGISTER || Date.now() - state.dataUpdatedAt > REST_MS;
  const hasTarget = (project) =>
    indicators?.items.some(
      ({ projectId, yearTargets, finalTarget }) =>
        projectId === project.id && (finalTarget || yearTargets[projectYearOf(project, today)]),
    );
  // Targets are the whole programme's, so no filter bears on them.
  const shown = isFiltered ? [] : projects.filter((project) => project.startDate <= today && hasTarget(project));

  return (
    <>
      <TrendCard filters={filters} today={today} enabled={enabled} />
      {shown.length > 0 && (
        <Grid wideColumns={Math.min(shown.length, 2)}>
          {shown.map((project) => (
            <TargetsCard key={project.id} project={project} today={today} enabled={enabled} />
          ))}
        </Grid>
      )}
    </>
  );
};

export default DeskFigures;
