import { router, useLocalSearchParams } from 'expo-router';
import { filterNames, periodName } from '../../../../common/locales/reportWording.js';
import ProgressTable from '../../../components/projects/ProgressTable';
import { useDeletion } from '../../../components/records/useDeletion';
import Differences from '../../../components/reports/Differences';
import ReportActions from '../../../components/reports/ReportActions';
import ReportFigures from '../../../components/reports/ReportFigures';
import { ActionRow, Loaded, Notice, Screen, useLanguage } from '../../../components/ui';
import { useCan } from '../../../hooks/useCan';
import { useRead } from '../../../hooks/useRead';
import { send } from '../../../stores/register';

// A report as it stood when it was kept.
const KeptReportScreen = () => {
  const wording = useLanguage();
  const { t, format } = wording;
  const { id } = useLocalSearchParams();
  const query = useRead('/reports/kept/:id', { id });
  const title = query.data ? periodName(query.data, wording) : t('reports.title');
  const mayDelete = useCan('administer');
  const deletion = useDeletion({
    name: title,
    list: '/reports/kept',
    describe: () => t('reports.deleteKeptMessage'),
    remove: () => send('delete', `/reports/kept/${id}`),
  });

  const showCurrent = ({ filters, from, to, progress }) =>
    router.push(
      progress
        ? { pathname: `/reports/projects/${filters.projectId}`, params: { from, to } }
        : { pathname: '/reports', params: { ...filters, from, to } },
    );

  const actionsOf = (report) => (
    <ReportActions url={`/reports/kept/${id}/report`}>
      <ActionRow icon="refresh-outline" title={t('reports.showCurrent')} onPress={() => showCurrent(report)} />
    </ReportActions>
  );

  return (
    <Screen
      title={title}
      subtitle={query.data && format.parts(...filterNames(query.data, wording))}
      back="/reports/kept"
      actions={[mayDelete && query.data && deletion]}
    >
      <Loaded query={query}>
        {(report) => (
          <>
            <Notice
              icon="bookmark-outline"
              title={format.parts(report.keptBy, format.dateTime(report.keptAt))}
              message={t('reports.keptNotice')}
            />
            <Differences report={report} />
            {report.progress ? (
              <>
                {actionsOf(report)}
                <ProgressTable progress={report.progress} />
              </>
            ) : (
              <ReportFigures report={report}>{actionsOf(report)}</ReportFigures>
            )}
          </>
        )}
      </Loaded>
    </Screen>
  );
};

export default KeptReportScreen;
