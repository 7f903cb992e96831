import { useMemo } from 'react';
import { COVERAGE_COUNTS, coverageHeading } from '../../../common/rules/coverage.js';
import { localName } from '../../../common/rules/reference.js';
import { nameKeyOf } from '../../../common/rules/text.js';
import { useReference } from '../../hooks/useReference';
import { Badge, Text, useLanguage } from '../ui';

const byValue = (key) => (first, second) => {
  const [one, other] = [first[key] ?? '', second[key] ?? ''];
  return Number(one > other) - Number(one < other);
};

/** Coverage's `records`, `card` and `columns`, for a RecordList. It is sorted here, since it comes whole. */
export const useCoverageRows = (coverage, { key = 'nameKey', descending }) => {
  const { t, format, language } = useLanguage();
  const { nameOf } = useReference();
  const level = coverage?.level ?? 'state';

  const records = useMemo(() => {
    const named = (coverage?.items ?? []).map((row) => ({ ...row, nameKey: nameKeyOf(localName(row, language)) }));
    named.sort(byValue('nameKey')).sort(byValue(key));
    return descending ? named.reverse() : named;
  }, [coverage, descending, key, language]);

  const layouts = useMemo(() => {
    const titleOf = (row) => format.parts(localName(row, language), nameOf(row.villageId));
    const unreached = ({ lastSession }) => !lastSession && <Badge tone="warning" label={t('coverage.unreached')} />;
    const counted = (name, all, women) =>
      t(`coverage.${name}Line`, { number: format.number(all), women: format.number(women) });
    return {
      card: (row) => ({
        title: titleOf(row),
        note: `${counted('registered', row.registered, row.women)}\n${counted('trained', row.trained, row.womenTrained)}`,
        body: (
          <Text variant="note" tone={row.lastSession ? 'quiet' : 'warning'}>
            {row.lastSession ? t('coverage.lastLine', { date: format.date(row.lastSession) }) : t('coverage.unreached')}
          </Text>
        ),
      }),
      columns: [
        { key: 'nameKey', title: coverageHeading(level, t), flex: 4, render: titleOf },
        ...COVERAGE_COUNTS.map((count) => ({
          key: count,
          title: t(`coverage.column.${count}`),
          flex: 2,
          render: (row) => format.number(row[count]),
        })),
        {
          key: 'lastSession',
          title: t('coverage.column.lastSession'),
          flex: 2.5,
          render: (row) => unreached(row) || format.date(row.lastSession),
        },
      ].map((column) => ({ ...column, sortable: true })),
    };
  }, [format, language, level, nameOf, t]);

  return { records, ...layouts };
};
