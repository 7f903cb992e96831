import { useState } from 'react';
import { yearName } from '../../../common/locales/reportWording.js';
import { target } from '../../../common/records/indicators.js';
import { projectYearOf } from '../../../common/rules/projects.js';
import { useToday } from '../../hooks/useToday';
import { Button, Field, Grid, TextField, useLanguage } from '../ui';

const MOST_PAST_YEARS = 9;

// A target for each of a project's years. Its value is the JSON text of what is typed, by year.
const YearTargetsField = ({ project, label, value, error, onChange }) => {
  const { t } = useLanguage();
  const thisYear = Number(projectYearOf(project, useToday()));
  const firstYear = Math.max(Number(projectYearOf(project, project.startDate)), thisYear - MOST_PAST_YEARS);
  const targets = JSON.parse(value);
  const [years, setYears] = useState(() => {
    const sinceStart = Array.from({ length: Math.max(thisYear - firstYear, 0) + 1 }, (_, later) => firstYear + later);
    return [...new Set([...sinceStart, ...Object.keys(targets).map(Number)])].sort();
  });

  return (
    <Field label={label} optional>
      <Grid wideColumns={3}>
        {years.map((year) => (
          <TextField
            key={year}
            label={yearName(year, project.yearStartMonth)}
            keypad="numeric"
            value={String(targets[year] ?? '')}
            error={error && !target().isValidSync(targets[year]) ? error : undefined}
            onChange={(typed) => onChange(JSON.stringify({ ...targets, [year]: typed || undefined }))}
          />
        ))}
      </Grid>
      <Button
        variant="text"
        icon="add"
        label={t('projects.laterYear')}
        onPress={() => setYears([...years, years.at(-1) + 1])}
      />
    </Field>
  );
};

export default YearTargetsField;
