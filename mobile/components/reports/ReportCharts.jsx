import { groupName } from '../../../common/locales/reportWording.js';
import { FIGURES } from '../../../common/rules/periodReport.js';
import { useAddressFilters } from '../../hooks/useAddressFilters';
import { BarList, Card, Columns, Pill, PillRow, useLanguage } from '../ui';
import MonthlyTrend from './MonthlyTrend';

// One figure at a time, in each of a report's breakdowns.
const ReportCharts = ({ report, onOpen }) => {
  const wording = useLanguage();
  const { t } = wording;
  const { filters, setFilters } = useAddressFilters([], ['chart']);
  const figure = FIGURES.includes(filters.chart) ? filters.chart : 'people';

  const chart = (breakdown) => {
    const Chart = breakdown === 'byMonth' ? MonthlyTrend : BarList;
    const items = report[breakdown].map(({ key, [figure]: value }) => ({
      key,
      value,
      label: groupName(report, breakdown, key, wording),
    }));
    return (
      <Card key={breakdown} title={t(`reports.breakdown.${breakdown}`)}>
        <Chart items={items} onPress={onOpen && (({ key }) => onOpen({ figure, breakdown, key }))} />
      </Card>
    );
  };

  return (
    <>
      <PillRow>
        {FIGURES.map((name) => (
          <Pill
            key={name}
            label={t(`reports.figure.${name}`)}
            active={name === figure}
            onPress={() => setFilters({ chart: name })}
          />
        ))}
      </PillRow>
      {chart('byMonth')}
      <Columns start={['byPlace', 'bySpecialty'].map(chart)} end={['byGender', 'byAge', 'byKind'].map(chart)} />
    </>
  );
};

export default ReportCharts;
