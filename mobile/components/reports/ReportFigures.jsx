import { definitions, headCountFigures, totalFigures } from '../../../common/locales/reportWording.js';
import { FIGURE_SETS } from '../../../common/rules/periodReport.js';
import { Card, EmptyState, Fact, Grid, Tile, useLanguage } from '../ui';
import Definitions from './Definitions';
import OutcomeCards from './OutcomeCards';
import ReportCharts from './ReportCharts';

const ICONS = {
  people: 'people-outline',
  women: 'woman-outline',
  youth: 'leaf-outline',
  firstTime: 'person-add-outline',
  participations: 'checkmark-done-outline',
  completions: 'ribbon-outline',
  trained: 'school-outline',
  personDays: 'calendar-outline',
  coursesHeld: 'book-outline',
  tested: 'create-outline',
  improved: 'trending-up-outline',
  equipped: 'cube-outline',
};

// A whole report, current or kept, with its actions as children. `onOpen` is told which figure was pressed.
const ReportFigures = ({ report, onOpen, children }) => {
  const wording = useLanguage();
  const { t, format } = wording;
  const hasNamed = report.byAge.length > 0;
  const hasCrowds = report.headCounts.courses > 0;

  return (
    <>
      <Grid wideColumns={3}>
        {totalFigures(report, wording)
          .filter(({ name }) => !FIGURE_SETS.followUp.includes(name))
          .map(({ name: figure, value, unit }) => (
            <Tile
              key={figure}
              icon={ICONS[figure]}
              figure={format.number(value)}
              label={unit}
              onPress={onOpen && (() => onOpen({ figure }))}
            />
          ))}
      </Grid>
      {children}
      {hasNamed && <ReportCharts report={report} onOpen={onOpen} />}
      {!hasNamed && !hasCrowds && (
        <Card>
          <EmptyState icon="calendar-outline" title={t('reports.empty')} message={onOpen && t('reports.emptyHint')} />
        </Card>
      )}
      <OutcomeCards report={report} onOpen={onOpen} />
      {hasCrowds && (
        <Card title={t('reports.figure.headCounts')}>
          {headCountFigures(report, wording).map(({ label, value }) => (
            <Fact key={label} label={label} value={format.number(value)} />
          ))}
        </Card>
      )}
      <Definitions items={definitions(report, wording)} />
    </>
  );
};

export default ReportFigures;
