import { useState } from 'react';
import { StyleSheet, View } from 'react-native';
import { space } from '../../config/theme';
import { decide } from '../../stores/reviewStore';
import { Button, confirm, useAction, useIsWide, useLanguage } from '../ui';
import { fixFormOf } from './fixForms';
import FixSheet from './FixSheet';

const THROUGH_A_FORM = ['edit', 'createAgain'];

const labelOf = (name, { situation, decisions }) => {
  if (name === 'discard') return decisions.includes('applyMine') ? 'review.keepTheirs' : 'actions.discard';
  if (name === 'applyMine' && situation !== 'updated_elsewhere') return 'review.deleteAnyway';
  if (name === 'sendAgain' && situation !== 'not_in_backup') return 'actions.retry';
  if (name === 'edit') return ['updated_elsewhere', 'server_error'].includes(situation) ? 'actions.edit' : 'review.fix';
  return name === 'remedy' ? `review.why.${situation}.remedy` : `review.${name}`;
};

const DecisionButton = ({ act, ...button }) => {
  const [run, busy] = useAction(act);
  return <Button {...button} loading={busy} onPress={run} style={!useIsWide() && styles.narrowButton} />;
};

// A button for each of the decisions `names`, of which the last is the main one. It is carried out with `choice`,
// unless `acts` has something else to do under its name.
const Decisions = ({ reviewCase, names = reviewCase.decisions, choice, acts }) => {
  const { t } = useLanguage();
  const [fixing, setFixing] = useState(null);
  const offered = names.filter((name) => !THROUGH_A_FORM.includes(name) || fixFormOf(reviewCase));

  const agreesToDiscard = () =>
    confirm({
      title: t('review.discard.title'),
      message: t('review.discard.message', { count: reviewCase.writes.length }),
      confirmLabel: t('actions.discard'),
      danger: true,
    });

  const act = async (name) => {
    if (acts?.[name]) return acts[name]();
    // The form keeps the case as it is now, so that it overrides nothing that arrives while it is open.
    if (THROUGH_A_FORM.includes(name)) return setFixing({ decision: name, reviewCase });
    if (name !== 'discard' || (await agreesToDiscard())) await decide(name, reviewCase, choice);
  };

  return (
    <View style={styles.buttons}>
      {offered.map((name) => (
        <DecisionButton
          key={name}
          variant={name === offered.at(-1) && name !== 'discard' ? 'primary' : 'outline'}
          label={t(labelOf(name, reviewCase))}
          act={() => act(name)}
        />
      ))}
      {fixing && (
        <FixSheet {...fixing} title={t(labelOf(fixing.decision, reviewCase))} onClose={() => setFixing(null)} />
      )}
    </View>
  );
};

const styles = StyleSheet.create({
  buttons: { flexDirection: 'row', flexWrap: 'wrap', justifyContent: 'flex-end', gap: space.sm },
  narrowButton: { flexGrow: 1 },
});

export default Decisions;
