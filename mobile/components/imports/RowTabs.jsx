import { useMemo, useState } from 'react';
import { StyleSheet, View } from 'react-native';
import { space } from '../../config/theme';
import { useReference } from '../../hooks/useReference';
import { Button, Tabs, Text, useLanguage } from '../ui';
import FileRow from './FileRow';
import LongRows from './LongRows';

const groupByRow = (problems) => {
  const rows = [];
  for (const problem of problems) {
    if (rows.at(-1)?.row !== problem.row) rows.push({ row: problem.row, name: problem.name, problems: [] });
    rows.at(-1).problems.push(problem);
  }
  return rows;
};

// The rows behind the figures: those at fault, the first new ones, and those skipped.
const RowTabs = ({ flow: { kind, downloadFailed, isDownloading }, answer: { problems, skipped, sample = [] } }) => {
  const { t, format } = useLanguage();
  const { nameOf } = useReference();
  const [chosen, setChosen] = useState(null);
  const failed = useMemo(() => groupByRow(problems), [problems]);

  const describePlace = ({ row, path }) => ({
    row,
    name: path.at(-1),
    note: format.parts(...path.slice(0, -1).reverse()),
  });
  const describeStudent = ({ row, fullName, gender, villageId, specialtyId, nationalId, phone, ...birth }) => ({
    row,
    name: fullName,
    note: format.parts(
      t(`gender.${gender}`),
      format.birth(birth),
      nameOf(villageId),
      nameOf(specialtyId),
      nationalId,
      phone,
    ),
  });
  const tabs = [
    { value: 'failed', label: t('imports.toFix'), rows: failed, intro: t('imports.leftOut') },
    {
      value: 'new',
      label: t('imports.toAdd'),
      rows: sample.map(kind === 'students' ? describeStudent : describePlace),
      intro: t('imports.firstRows'),
    },
    {
      value: 'skipped',
      label: t(`imports.${kind}.existing`, { count: skipped.length }),
      rows: skipped,
      intro: t(`imports.${kind}.skipped`),
    },
  ].filter(({ rows }) => rows.length > 0);
  const tab = tabs.find(({ value }) => value === chosen) ?? tabs[0];
  if (!tab) return null;

  return (
    <>
      {tabs.length > 1 && <Tabs options={tabs} value={tab.value} onChange={setChosen} />}
      <LongRows key={tab.value} items={tab.rows} renderItem={(row) => <FileRow key={row.row} {...row} />}>
        <View style={styles.intro}>
          <Text variant="note" tone="quiet">
            {tab.intro}
          </Text>
          {tab.value === 'failed' && (
            <Button
              variant="outline"
              icon="download-outline"
              label={t('imports.downloadFailed')}
              loading={isDownloading}
              onPress={downloadFailed}
            />
          )}
        </View>
      </LongRows>
    </>
  );
};

const styles = StyleSheet.create({ intro: { alignItems: 'flex-start', padding: space.lg, gap: space.md } });

export default RowTabs;
