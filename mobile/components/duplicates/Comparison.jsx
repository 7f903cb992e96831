import { router, useFocusEffect, useLocalSearchParams } from 'expo-router';
import { useCallback, useRef, useState } from 'react';
import { useRead } from '../../hooks/useRead';
import { useReference } from '../../hooks/useReference';
import { send } from '../../stores/register';
import PreviewSheet from '../documents/PreviewSheet';
import NeedsConnection from '../sync/NeedsConnection';
import { Button, confirm, Grid, Loaded, Notice, notify, Rows, Screen, Text, useAction, useLanguage } from '../ui';
import { goBack } from '../ui/screen/goBack';
import ComparedLine from './ComparedLine';
import { comparedLines, SIDES } from './comparedLines';

// Two records side by side, to merge or to mark as different people.
const Comparison = () => {
  const { t, format, language } = useLanguage();
  const reference = useReference();
  const { id, otherId } = useLocalSearchParams();
  const [isDeciding, setDeciding] = useState(false);
  const query = useRead('/duplicates/:id/:otherId', { id, otherId }, { enabled: !isDeciding });
  const { version, clashes, dismissed, flagged } = query.data ?? {};
  const [chosen, setChosen] = useState({});
  const [hasTried, setHasTried] = useState(false);
  const [viewed, setViewed] = useState(null);
  // A choice holds only for the values that it was made on.
  const choices = chosen.version === version ? (chosen.choices ?? {}) : {};
  const lines = query.data ? comparedLines(query.data, { t, format, language, ...reference }) : [];
  const undecided = lines.filter(({ key, isClash }) => isClash && !choices[key]);
  const firstUndecided = useRef(null);

  // Either record can be opened from here and deleted, which leaves nothing to compare.
  const isGone = query.error?.code === 'not_found';
  useFocusEffect(
    useCallback(() => {
      if (isGone) router.dismissTo('/duplicates');
    }, [isGone]),
  );

  const decide = async (decision, body, done) => {
    setDeciding(true);
    try {
      await send('post', `/duplicates/${id}/${otherId}/${decision}`, body);
    } catch (error) {
      setDeciding(false);
      throw error;
    }
    notify.success(t(done));
    goBack('/duplicates');
  };

  const [dismiss, isDismissing] = useAction(() => decide('dismiss', {}, 'duplicates.dismissed'));
  const [undo, isUndoing] = useAction(async () => {
    await send('delete', `/duplicates/${id}/${otherId}/dismiss`);
    notify.success(t('duplicates.undone'));
  });
  const [merge, isMerging] = useAction(async () => {
    setHasTried(true);
    if (clashes.some(({ key }) => !choices[key])) {
      firstUndecided.current?.reveal();
      return notify.error(t('errors.merge_undecided'));
    }
    const question = {
      title: t('duplicates.confirmMerge'),
      message: t('duplicates.mergeMessage'),
      confirmLabel: t('duplicates.merge'),
      danger: true,
    };
    if (await confirm(question)) await decide('merge', { version, choices }, 'duplicates.merged');
  });

  const footer = query.data && (
    <>
      {dismissed && !flagged ? (
        <Button variant="outline" label={t('duplicates.undo')} loading={isUndoing} onPress={undo} />
      ) : (
        <Button variant="outline" label={t('duplicates.dismiss')} loading={isDismissing} onPress={dismiss} />
      )}
      <Button label={t('duplicates.merge')} loading={isMerging} onPress={merge} />
    </>
  );

  return (
    <Screen title={t('duplicates.compare')} back="/duplicates" width="form" footer={footer}>
      <Loaded query={query}>
        {(preview) => (
          <>
            <NeedsConnection />
            {dismissed && <Notice tone="warning" title={t('duplicates.wereDismissed')} />}
            {clashes.length > 0 && (
              <Text variant="note" tone="quiet">
                {t('duplicates.choose')}
              </Text>
            )}
            <Grid wideColumns={2}>
              {SIDES.map((side) => (
                <Button
                  key={side}
                  variant="outline"
                  label={t(`duplicates.side.${side}`)}
                  onPress={() => router.push(`/students/${preview[side].id}`)}
                />
              ))}
            </Grid>
            <Rows>
              {lines.map((line) => (
                <ComparedLine
                  key={line.key}
                  ref={line === undecided[0] ? firstUndecided : null}
                  line={line}
                  choice={choices[line.key]}
                  isMissed={hasTried && undecided.includes(line)}
                  onView={setViewed}
                  onChoose={(side) => setChosen({ version, choices: { ...choices, [line.key]: side } })}
                />
              ))}
            </Rows>
          </>
        )}
      </Loaded>
      {viewed && <PreviewSheet {...viewed} onClose={() => setViewed(null)} />}
    </Screen>
  );
};

export default Comparison;
