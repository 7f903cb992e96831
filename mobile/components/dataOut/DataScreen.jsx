import { isCalendarDate } from '../../../common/rules/dates.js';
import { REPORT_FILTERS } from '../../../common/rules/periodReport.js';
import { useAddressFilters } from '../../hooks/useAddressFilters';
import { useCan } from '../../hooks/useCan';
import { useRead } from '../../hooks/useRead';
import DownloadRow from '../documents/DownloadRow';
import DatesFilter from '../filters/DatesFilter';
import WorkplacesLine from '../places/WorkplacesLine';
import ReportFilters from '../reports/ReportFilters';
import ReportTabs from '../reports/ReportTabs';
import { Columns, Loaded, Notice, Rows, Screen, useIsWide, useLanguage } from '../ui';
import DataKeys from './DataKeys';

// The register as tables, for a pivot, a statistics program or Power BI.
const DataScreen = () => {
  const { t } = useLanguage();
  const [isWide, mayAdminister] = [useIsWide(), useCan('administer')];
  const { filters, setFilters, clearFilters } = useAddressFilters(['from', 'to', ...REPORT_FILTERS]);
  const [from, to] = [filters.from, filters.to].map((date) => (isCalendarDate(date) ? date : undefined));
  const download = { large: true, params: { ...filters, from, to } };
  const query = useRead('/data');

  const files = (tables) => (
    <>
      <Rows>
        <DownloadRow
          {...download}
          icon="grid-outline"
          title={t('dataOut.workbook')}
          note={t('dataOut.workbookHint')}
          url="/exports/register.xlsx"
        />
      </Rows>
      <Rows title={t('dataOut.csv')}>
        {tables.map(({ name, path }) => (
          <DownloadRow
            key={name}
            {...download}
            icon="document-outline"
            title={t(`dataOut.table.${name}`)}
            note={t(`dataOut.rowOf.${name}`)}
            url={path}
          />
        ))}
      </Rows>
    </>
  );

  return (
    <Screen title={t('dataOut.title')} back={!isWide && '/'}>
      <ReportTabs current="/reports/data" />
      <ReportFilters filters={filters} onChange={setFilters} onClear={clearFilters}>
        <DatesFilter value={from ?? to} from={from} to={to} onChange={setFilters} />
      </ReportFilters>
      <WorkplacesLine />
      <Loaded query={query}>
        {({ items: tables }) => (
          <Columns
            start={files(tables)}
            end={mayAdminister ? <DataKeys tables={tables} /> : <Notice message={t('dataKeys.askAdministrator')} />}
          />
        )}
      </Loaded>
    </Screen>
  );
};

export default DataScreen;
