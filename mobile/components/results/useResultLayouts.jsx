import { useMemo } from 'react';
import { distinctName, namesakeNote } from '../../../common/rules/namesakes.js';
import { SCORE_FIELDS } from '../../../common/rules/results.js';
import { Badge, Text, useLanguage } from '../ui';
import StandingBadge from '../certificates/StandingBadge';

const SCORES = [...SCORE_FIELDS, 'gain'];

const isScored = (item) => SCORE_FIELDS.some((field) => item[field] !== null);

/** The `card` and `columns` of a course's results. Scores get columns only once there are some. */
export const useResultLayouts = ({ settled, sessionsCounted, items }) => {
  const { t, format } = useLanguage();
  const hasScores = items.some(isScored);

  return useMemo(() => {
    const share = ({ presentCount }) => ({ part: presentCount, whole: sessionsCounted });
    const outcome = ({ standing, gender }) => {
      if (standing) return <StandingBadge standing={standing} />;
      return settled ? <Badge label={t(`results.notCompleted.${gender}`)} /> : null;
    };
    const scoreOf = (item, key) => (key === 'gain' ? format.gain : format.score)(item[key]);
    const scoreColumn = (key) => ({
      key,
      title: t(`scores.${key}`),
      render: (item) => scoreOf(item, key),
    });

    return {
      card: (item) => ({
        title: item.fullName,
        note: format.parts(namesakeNote(item, format), t('results.attended', share(item))),
        body: isScored(item) && (
          <Text variant="note" tone="quiet">
            {format.parts(
              ...SCORES.map((key) => item[key] !== null && `${t(`scores.${key}`)}\u00A0${scoreOf(item, key)}`),
            )}
          </Text>
        ),
        end: outcome(item),
      }),
      columns: [
        { key: 'fullName', title: t('field.name'), flex: 3, render: (item) => distinctName(item, format) },
        { key: 'presence', title: t('results.presence'), flex: 2, render: (item) => t('results.outOf', share(item)) },
        ...(hasScores ? SCORES.map(scoreColumn) : []),
        { key: 'standing', title: t('documentKind.certificate'), flex: 2, render: outcome },
      ].map((column) => ({ ...column, sortable: true })),
    };
  }, [t, format, settled, sessionsCounted, hasScores]);
};
