import { router } from 'expo-router';
import { useState } from 'react';
import { periodAround, periodSchema } from '../../../common/rules/periodReport.js';
import { requestFor } from '../../../common/writes/index.js';
import { useCan } from '../../hooks/useCan';
import { queryOf, useRead } from '../../hooks/useRead';
import { useToday } from '../../hooks/useToday';
import { queryClient } from '../../stores/queryClient';
import { refresh, send } from '../../stores/register';
import KeepRow from '../toDo/KeepRow';
import { EmptyState, Loaded, notify, useAction, useLanguage } from '../ui';
import PeriodChooser from './PeriodChooser';
import ReportActions from './ReportActions';

/**
 * Today's figures from `route`, for a period that the user chooses: at first, this quarter. `tools` go under the chooser.
 * `children(figures, actions)` draws them, with the rows that download and keep them. `toKeep` is sent along when keeping.
 */
const CurrentReport = ({ route, params: { from, to, ...others }, firstMonth, toKeep, onPeriod, tools, children }) => {
  const { t } = useLanguage();
  const today = useToday();
  const mayKeep = useCan('edit');
  const period = periodSchema.isValidSync({ from, to }) ? { from, to } : periodAround('quarter', today, 0, firstMonth);
  const params = { ...others, ...period };
  const query = useRead(route, params);
  const request = requestFor({ method: 'get', path: route }, params);
  const [lacksPeriod, setLacksPeriod] = useState(false);

  const choosePeriod = (chosen) => {
    setLacksPeriod(!chosen);
    if (chosen) onPeriod(chosen);
  };

  // The server counts again for a file or a kept report, and work may have reached it since these figures were read.
  const areFiguresCurrent = async () => {
    await refresh();
    const isSame = queryClient.getQueryData(queryOf(route, params).queryKey) === query.data;
    if (!isSame) notify.warning(t('reports.figuresChanged'));
    return isSame;
  };

  const [keep, isKeeping] = useAction(async () => {
    if (!(await areFiguresCurrent())) return;
    const { id } = await send('post', '/reports/kept', { ...request.params, ...toKeep });
    notify.success(t('reports.keptDone'));
    router.push(`/reports/kept/${id}`);
  });

  const actions = (
    <ReportActions url={request.url} params={request.params} mayStart={areFiguresCurrent}>
      {mayKeep && (
        <KeepRow about={{ projectId: toKeep?.projectId, ...request.params }} isKeeping={isKeeping} onKeep={keep} />
      )}
    </ReportActions>
  );

  return (
    <>
      <PeriodChooser period={period} firstMonth={firstMonth} onChange={choosePeriod} />
      {tools}
      {lacksPeriod ? (
        <EmptyState icon="calendar-outline" title={t('reports.needsPeriod')} />
      ) : (
        <Loaded query={query}>{(figures) => children(figures, actions)}</Loaded>
      )}
    </>
  );
};

export default CurrentReport;
