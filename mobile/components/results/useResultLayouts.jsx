import { useMemo } from 'react';
import { SCORE_FIELDS } from '../../../common/rules/results.js';
import { Badge, useLanguage } from '../ui';
import { gainText } from './scoreWords';
import StandingBadge from '../certificates/StandingBadge';

/** The `card` and `columns` of a course's results. Scores get columns only once there are some. */
export const useResultLayouts = ({ settled, sessionCount, items }) => {
  const { t, format } = useLanguage();
  const hasScores = items.some((item) => SCORE_FIELDS.some((field) => item[field] !== null));

  return useMemo(() => {
    const share = ({ presentCount }) => ({ part: presentCount, whole: sessionCount });
    const outcome = ({ standing, gender }) => {
      if (standing) return <StandingBadge standing={standing} />;
      return settled ? <Badge label={t(`results.notCompleted.${gender}`)} /> : null;
    };
    const scoreColumn = (key) => ({
      key,
      title: t(`scores.${key}`),
      render: (item) => (key === 'gain' ? gainText(item.gain, format) : format.score(item[key])),
    });

    return {
      card: (item) => ({
        title: item.fullName,
        note: format.parts(
          t('results.attended', share(item)),
          item.gain !== null && `${t('scores.gain')}\u00A0${gainText(item.gain, format)}`,
        ),
        end: outcome(item),
      }),
      columns: [
        { key: 'fullName', title: t('field.name'), flex: 3 },
        { key: 'presence', title: t('results.presence'), flex: 2, render: (item) => t('results.outOf', share(item)) },
        ...(hasScores ? [...SCORE_FIELDS, 'gain'].map(scoreColumn) : []),
        { key: 'standing', title: t('documentKind.certificate'), flex: 2, render: outcome },
      ].map((column) => ({ ...column, sortable: true })),
    };
  }, [t, format, settled, sessionCount, hasScores]);
};
