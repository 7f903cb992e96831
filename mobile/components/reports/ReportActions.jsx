import { Children } from 'react';
import DownloadRow from '../documents/DownloadRow';
import { Grid, Rows, useIsWide, useLanguage } from '../ui';

// A report's two downloads, at `url` plus an extension, and any further row: stacked on a phone, abreast at a desk.
const ReportActions = ({ url, children, ...download }) => {
  const { t } = useLanguage();
  const rows = [
    <DownloadRow key="pdf" icon="document-text-outline" title={t('reports.pdf')} url={`${url}.pdf`} {...download} />,
    <DownloadRow key="xlsx" icon="grid-outline" title={t('reports.spreadsheet')} url={`${url}.xlsx`} {...download} />,
    ...Children.toArray(children),
  ];
  return useIsWide() ? (
    <Grid wideColumns={3}>
      {rows.map((row) => (
        <Rows key={row.key}>{row}</Rows>
      ))}
    </Grid>
  ) : (
    <Rows>{rows}</Rows>
  );
};

export default ReportActions;
