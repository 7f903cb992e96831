import { useState } from 'react';
import { StyleSheet, View } from 'react-native';
import { periodName } from '../../../common/locales/reportWording.js';
import { periodAround, spanOf } from '../../../common/rules/periodReport.js';
import { Card, ChoiceField, Columns, IconButton, Text, useIsWide, useLanguage } from '../ui';
import PeriodDates from './PeriodDates';

const SPANS = ['quarter', 'year', 'dates'];

// Chooses a quarter, a year or any two dates, as `{ from, to }`. Dates that are half typed or wrong give null.
// A project's years start in its `firstMonth`.
const PeriodChooser = ({ period, firstMonth = 1, onChange }) => {
  const wording = useLanguage();
  const { t } = wording;
  const isWide = useIsWide();
  const [wantsDates, setWantsDates] = useState(spanOf(period, firstMonth) === 'dates');
  // The month and day that the period began on before it was widened to a year, for narrowing it again.
  const [placeInYear, setPlaceInYear] = useState(period.from.slice(4));
  const span = wantsDates ? 'dates' : spanOf(period, firstMonth);
  const step = (steps) => onChange(periodAround(span, period.from, steps, firstMonth));

  const chooseSpan = (next) => {
    const inYear = [period.from, period.to]
      .map((end) => end.slice(0, 4) + placeInYear)
      .find((day) => day >= period.from);
    const date = span === 'year' ? inYear : period.from;
    setPlaceInYear(date.slice(4));
    setWantsDates(next === 'dates');
    if (next !== 'dates') onChange(periodAround(next, date, 0, firstMonth));
  };

  const stepper = (
    <View style={styles.stepper}>
      <IconButton icon="chevron-back" label={t('reports.earlier')} onPress={() => step(-1)} />
      <View style={styles.name}>
        <Text variant="heading" center aria-live="polite">
          {periodName({ ...period, terms: { yearStartMonth: firstMonth } }, wording)}
        </Text>
        {firstMonth !== 1 && (
          <Text variant="caption" tone="quiet" center>
            {wording.format.dateRange(period.from, period.to)}
          </Text>
        )}
      </View>
      <IconButton icon="chevron-forward" label={t('reports.later')} onPress={() => step(1)} />
    </View>
  );

  return (
    <Card>
      <Columns
        start={
          <ChoiceField
            // Beside the two labelled dates, a label keeps the three in line.
            label={isWide && span === 'dates' ? t('reports.period') : undefined}
            aria-label={t('reports.period')}
            options={SPANS.map((value) => ({ value, label: t(`reports.span.${value}`) }))}
            value={span}
            onChange={chooseSpan}
          />
        }
        end={span === 'dates' ? <PeriodDates period={period} onChange={onChange} /> : stepper}
      />
    </Card>
  );
};

const styles = StyleSheet.create({ stepper: { flexDirection: 'row', alignItems: 'center' }, name: { flex: 1 } });

export default PeriodChooser;
