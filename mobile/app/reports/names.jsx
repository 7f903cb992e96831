import { router, useLocalSearchParams } from 'expo-router';
import { useMemo } from 'react';
import { FIGURES, filtersIn, REPORT_FILTERS } from '../../../common/rules/periodReport.js';
import { bindFilters } from '../../components/filters/bindFilters';
import ListFilters from '../../components/filters/ListFilters';
import { wordFilters } from '../../components/records/fieldWords';
import { useNameLayouts } from '../../components/reports/useNameLayouts';
import { ActionRow, EmptyState, RecordList, Rows, Screen, useIsWide, useLanguage } from '../../components/ui';
import { useAddressFilters } from '../../hooks/useAddressFilters';
import { useCan } from '../../hooks/useCan';
import { useDownload } from '../../hooks/useDownload';
import { usePagedRead } from '../../hooks/usePagedRead';
import { useReference } from '../../hooks/useReference';

const keyOf = ({ number, course }) => `${number} ${course.courseId}`;

// A table has a line for each of someone's courses. A card holds them all.
const linesOf = (entries, isTable) =>
  entries.flatMap((entry, index) =>
    entry.courses
      .slice(0, isTable ? undefined : 1)
      .map((course, nth) => ({ ...entry, course, number: index + 1, isFirst: nth === 0 })),
  );

const useFileAction = (url, params, action) => {
  const [download, loading] = useDownload();
  return { ...action, loading, onPress: () => download(url, params, { large: true }) };
};

// The people or courses behind one figure, with their papers.
const FigureNamesScreen = () => {
  const { t, format, language } = useLanguage();
  const isWide = useIsWide();
  const { group, groupName, search, sealedSearch, ...address } = useLocalSearchParams();
  const { filters, setFilters } = useAddressFilters(['search'], REPORT_FILTERS);
  const { find, nameOf } = useReference();
  const params = { ...address, ...(group && { key: group }) };
  const { records, total, ...names } = usePagedRead('/reports/period/names', { ...params, search: filters.search });
  const value = names.query.data?.pages[0].value;
  const title = t(FIGURES.includes(params.figure) ? `reports.figure.${params.figure}` : 'reports.title');
  const list = useFileAction('/reports/period/names.xlsx', params, {
    label: t('proof.downloadList'),
    icon: 'grid-outline',
  });
  const evidence = useFileAction('/reports/period/evidence.zip', params, {
    label: t('proof.downloadEvidence'),
    icon: 'archive-outline',
  });
  const files = (useCan('edit') ? [list, evidence] : [list]).filter(() => value > 0);

  return (
    <Screen
      title={format.parts(title, value !== undefined && format.number(value))}
      subtitle={format.parts(
        groupName,
        format.dateRange(params.from, params.to),
        wordFilters(filtersIn(filters), { t, format, language, find, nameOf }),
      )}
      back="/reports"
      actions={isWide ? files : []}
      scroll={false}
    >
      <RecordList
        {...names}
        {...useNameLayouts(params.figure)}
        records={useMemo(() => linesOf(records, isWide), [records, isWide])}
        label={title}
        keyOf={keyOf}
        header={
          <>
            <ListFilters search={{ ...bindFilters(filters, setFilters)('search'), placeholder: t('proof.search') }} />
            {!isWide && (
              <Rows>
                {files.map(({ label, ...file }) => (
                  <ActionRow key={label} title={label} {...file} />
                ))}
              </Rows>
            )}
          </>
        }
        empty={<EmptyState icon="people-outline" title={t(filters.search ? 'shell.noMatches' : 'reports.noNames')} />}
        onOpen={({ studentId, courseId }) => router.push(studentId ? `/students/${studentId}` : `/courses/${courseId}`)}
      />
    </Screen>
  );
};

export default FigureNamesScreen;
