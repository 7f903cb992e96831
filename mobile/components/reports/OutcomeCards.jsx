import { useState } from 'react';
import { StyleSheet, View } from 'react-native';
import { breakdownName, groupName } from '../../../common/locales/reportWording.js';
import { radius, sizes, space } from '../../config/theme';
import { ActionRow, Card, Pill, PillRow, ProgressBar, Row, Rows, Text, Touchable, useLanguage } from '../ui';

const GROUPINGS = ['byGender', 'bySpecialty', 'bySubject', 'byPlace'];
const RATES = { applying: 'followedUp', followedUp: 'due' };

// The two rates always go together: a high share of few interviews proves little.
const Rates = ({ name, counts, onOpen }) => {
  const { t, format } = useLanguage();
  return (
    <View role="group" aria-label={name}>
      <Text variant="label">{name}</Text>
      <Row gap={0} style={styles.rates}>
        {Object.entries(RATES).map(([figure, whole]) => {
          const share = counts[whole] > 0 ? counts[figure] / counts[whole] : null;
          const numbers = { part: format.number(counts[figure]), whole: format.number(counts[whole]) };
          return (
            <Touchable key={figure} onPress={onOpen && (() => onOpen(figure))} style={styles.rate}>
              <View style={styles.caption}>
                <Text variant="note" style={styles.words}>
                  {t(`reports.rate.${figure}`, numbers)}
                </Text>
                {share !== null && <Text variant="label">{format.percent(100 * share)}</Text>}
              </View>
              <ProgressBar value={share} tone={figure === 'applying' ? 'primary' : 'outline'} />
            </Touchable>
          );
        })}
      </Row>
    </View>
  );
};

const FollowUpCard = ({ report, onOpen }) => {
  const wording = useLanguage();
  const { t } = wording;
  const [chosen, choose] = useState(null);
  const groupings = GROUPINGS.filter((name) => report[name].length > 0);
  const breakdown = groupings.includes(chosen) ? chosen : groupings[0];
  const opener = (group) => onOpen && ((figure) => onOpen({ figure, ...group }));

  return (
    <Card title={t('followUps.title')}>
      <Rates name={t('paper.inAll')} counts={report.totals} onOpen={opener()} />
      <PillRow wrap>
        {groupings.map((name) => (
          <Pill
            key={name}
            label={breakdownName(report, name, wording)}
            active={name === breakdown}
            onPress={() => choose(name)}
          />
        ))}
      </PillRow>
      {report[breakdown]
        .filter(({ due }) => due > 0)
        .map(({ key, ...counts }) => (
          <Rates
            key={key}
            name={groupName(report, breakdown, key, wording)}
            counts={counts}
            onOpen={opener({ breakdown, key })}
          />
        ))}
    </Card>
  );
};

// What followed a report's courses. Each card takes no room until there is something to count.
const OutcomeCards = ({ report, onOpen }) => {
  const wording = useLanguage();
  const { t, format } = wording;
  return (
    <>
      {report.totals.due > 0 && <FollowUpCard report={report} onOpen={onOpen} />}
      {report.totals.equipped > 0 && (
        <Rows title={t('kits.title')}>
          {report.byItem.map(({ key, equipped, quantity }) => (
            <ActionRow
              key={key}
              icon="cube-outline"
              title={groupName(report, 'byItem', key, wording)}
              note={format.parts(
                t('followUps.people', { count: equipped }),
                t('kits.quantity', { number: format.number(quantity) }),
              )}
              onPress={onOpen && (() => onOpen({ figure: 'equipped', breakdown: 'byItem', key }))}
            />
          ))}
        </Rows>
      )}
    </>
  );
};

const styles = StyleSheet.create({
  rates: { marginHorizontal: -space.sm },
  rate: {
    flexGrow: 1,
    flexShrink: 1,
    flexBasis: 260,
    minHeight: sizes.touch,
    gap: space.xs,
    paddingHorizontal: space.sm,
    paddingVertical: space.xs,
    borderRadius: radius.control,
  },
  caption: { flexDirection: 'row', gap: space.md },
  words: { flex: 1 },
});

export default OutcomeCards;
