import { router } from 'expo-router';
import { useState } from 'react';
import { PRINTED_STANDINGS } from '../../../common/rules/certificates.js';
import { useAddressFilters } from '../../hooks/useAddressFilters';
import { useCan } from '../../hooks/useCan';
import { refresh } from '../../stores/register';
import { Button, EmptyState, RecordList, Screen, useIsWide, useLanguage } from '../ui';
import CertificateSheet from '../certificates/CertificateSheet';
import PrintSheet from '../certificates/PrintSheet';
import ResultsSummary from './ResultsSummary';
import { sortResults } from './sortResults';
import { useResultLayouts } from './useResultLayouts';

const keyOf = (item) => item.studentId;

// A course's roll with each student's outcome, those to review first, and the one action that issues and prints.
const ResultsList = ({ frame, course, results }) => {
  const { t } = useLanguage();
  const isWide = useIsWide();
  const mayIssue = useCan('edit');
  const layouts = useResultLayouts(results);
  const { sorting } = useAddressFilters([]);
  const [openedId, setOpenedId] = useState(null);
  const [isPrinting, setPrinting] = useState(false);
  const { items } = results;
  const flaggedCount = items.filter((item) => item.standing === 'flagged').length;
  const opened = items.find((item) => item.studentId === openedId);
  const dueCount = mayIssue ? items.filter((item) => item.standing === 'due').length : 0;

  const print = (dueCount > 0 || items.some((item) => PRINTED_STANDINGS.includes(item.standing))) && {
    label: t(dueCount > 0 ? 'certificates.issue' : 'certificates.printAll'),
    icon: dueCount > 0 ? 'ribbon-outline' : 'print-outline',
    onPress: () => setPrinting(true),
  };

  const open = ({ studentId, certificates }) =>
    certificates.length > 0 ? setOpenedId(studentId) : router.push(`/students/${studentId}`);

  return (
    <Screen
      {...frame}
      subtitle={course.title}
      scroll={false}
      primaryAction={isWide && print}
      footer={!isWide && print && <Button {...print} />}
    >
      <RecordList
        {...layouts}
        {...sorting}
        label={frame.title}
        records={sortResults(items, sorting.sort)}
        keyOf={keyOf}
        onOpen={open}
        onRefresh={refresh}
        header={<ResultsSummary course={course} results={results} flaggedCount={flaggedCount} />}
        empty={<EmptyState icon="ribbon-outline" title={t('results.empty')} message={t('results.emptyHint')} />}
      />
      {opened && <CertificateSheet certificates={opened.certificates} onClose={() => setOpenedId(null)} />}
      {isPrinting && <PrintSheet course={course} dueCount={dueCount} onClose={() => setPrinting(false)} />}
    </Screen>
  );
};

export default ResultsList;
