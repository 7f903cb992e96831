import { router } from 'expo-router';
import { useCan } from '../../hooks/useCan';
import { Tabs, useLanguage } from '../ui';

// Moves between the three pages of Reports. `current` is this one's address.
const ReportTabs = ({ current }) => {
  const { t } = useLanguage();
  const mayRead = useCan('read');
  const options = [
    { value: '/reports', label: t('reports.period') },
    { value: '/reports/coverage', label: t('coverage.title') },
    mayRead && { value: '/reports/data', label: t('dataOut.title') },
  ].filter(Boolean);
  return <Tabs options={options} value={current} onChange={(page) => page !== current && router.replace(page)} />;
};

export default ReportTabs;
