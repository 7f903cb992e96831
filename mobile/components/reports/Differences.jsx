import { router } from 'expo-router';
import { spanTitles } from '../../../common/locales/progressWording.js';
import { localName } from '../../../common/rules/reference.js';
import { useCan } from '../../hooks/useCan';
import { useRead } from '../../hooks/useRead';
import { useShowMore } from '../records/useShowMore';
import { ActionRow, Loaded, Notice, Rows, useLanguage } from '../ui';

const SHOWN_AT_FIRST = 4;

const nameOfTotal = ({ progress }, { figure, indicatorId, span, group }, wording) => {
  if (!progress) return wording.t(`reports.figure.${figure}`);
  const item = progress.items.find((candidate) => candidate.indicatorId === indicatorId);
  return wording.format.parts(
    localName(item, wording.language),
    spanTitles(progress, wording)[span].title,
    group && wording.t(`reports.figure.${group}`),
  );
};

// The totals of a kept report that today's register no longer gives. Each opens the records that differ.
const Differences = ({ report }) => {
  const wording = useLanguage();
  const { t, format } = wording;
  const { id, hasRecords } = report;
  const query = useRead('/reports/kept/:id/differences', { id });
  const [shown, showMore] = useShowMore(query.data?.items ?? [], SHOWN_AT_FIRST);
  const mayOpen = useCan('read') && hasRecords;

  const rowOf = (total, index) => {
    const title = nameOfTotal(report, total, wording);
    const { kept, now, ...line } = total;
    const note = t('proof.keptAndNow', { kept: format.number(kept), now: format.number(now) });
    const open = () => router.push({ pathname: '/reports/differences', params: { id, ...line, title, note } });
    return <ActionRow key={index} title={title} note={note} onPress={mayOpen ? open : undefined} />;
  };

  return (
    <Loaded query={query}>
      {({ items }) =>
        items.length === 0 ? (
          <Notice tone="success" message={t('proof.same')} />
        ) : (
          <>
            <Rows title={t('proof.differences')}>
              {shown.map(rowOf)}
              {showMore}
            </Rows>
            {!hasRecords && <Notice tone="neutral" message={t('proof.totalsOnly')} />}
          </>
        )
      }
    </Loaded>
  );
};

export default Differences;
