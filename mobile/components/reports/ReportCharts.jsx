import { breakdownName, groupName } from '../../../common/locales/reportWording.js';
import { breakdownsShown, figuresIn, figuresShown } from '../../../common/rules/periodReport.js';
import { useAddressFilters } from '../../hooks/useAddressFilters';
import { BarList, Card, Columns, Pill, PillRow, useLanguage } from '../ui';
import AnswerCharts from './AnswerCharts';
import MonthlyTrend from './MonthlyTrend';

const LONG_LISTS = ['byPlace', 'bySpecialty'];
const IN_THEIR_OWN_CARDS = ['bySubject', 'byItem'];

// One figure at a time, in each of a report's breakdowns.
const ReportCharts = ({ report, onOpen }) => {
  const wording = useLanguage();
  const { t } = wording;
  const { filters, setFilters } = useAddressFilters([], ['chart']);
  const figures = figuresShown(report);
  const breakdowns = breakdownsShown(report).filter((name) => !IN_THEIR_OWN_CARDS.includes(name));
  const figure = figures.includes(filters.chart) ? filters.chart : 'people';

  const chart = (breakdown) => {
    const Chart = breakdown === 'byMonth' ? MonthlyTrend : BarList;
    const items = report[breakdown].map(({ key, [figure]: value }) => ({
      key,
      value,
      label: groupName(report, breakdown, key, wording),
    }));
    return (
      <Card key={breakdown} title={breakdownName(report, breakdown, wording)}>
        <Chart items={items} onPress={onOpen && (({ key }) => onOpen({ figure, breakdown, key }))} />
      </Card>
    );
  };

  return (
    <>
      <PillRow>
        {figures.map((name) => (
          <Pill
            key={name}
            label={t(`reports.figure.${name}`)}
            active={name === figure}
            onPress={() => setFilters({ chart: name })}
          />
        ))}
      </PillRow>
      {figuresIn('byMonth').includes(figure) && chart('byMonth')}
      <Columns
        start={breakdowns.filter((name) => LONG_LISTS.includes(name)).map(chart)}
        end={breakdowns.filter((name) => !['byMonth', ...LONG_LISTS].includes(name)).map(chart)}
      />
      <AnswerCharts report={report} figure={figure} onOpen={onOpen} />
    </>
  );
};

export default ReportCharts;
