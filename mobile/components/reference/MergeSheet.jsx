import { useMemo } from 'react';
import { localName } from '../../../common/rules/reference.js';
import { useReference } from '../../hooks/useReference';
import { send } from '../../stores/register';
import { canBeMerged, likeItems } from '../places/likeNames';
import { nearestOptions, parentOf } from '../places/referenceOptions';
import NeedsConnection from '../sync/NeedsConnection';
import { confirm, notify, OptionList, Sheet, Spinner, Text, useAction, useLanguage } from '../ui';

// Merges a village or cooperative into another. Like names come first, and then the nearest.
const MergeSheet = ({ table, item, onClose }) => {
  const { t, format, language } = useLanguage();
  const reference = useReference();
  const name = localName(item, language);

  const options = useMemo(() => {
    const alike = likeItems(reference, table, item);
    const others = reference[table].filter(
      (other) => canBeMerged(other) && other.id !== item.id && !alike.includes(other),
    );
    return [alike, others].flatMap((items) => nearestOptions(reference, items, parentOf(item)));
  }, [reference, table, item]);

  const [merge, isMerging] = useAction(async (intoId) => {
    const kept = format.parts(reference.nameOf(intoId), reference.nameOf(parentOf(reference.find(intoId))));
    const isAgreed = await confirm({
      title: t('proposals.mergeQuestion', { name }),
      message: t(`proposals.mergeWarning.${table}`, { kept }),
      confirmLabel: t('proposals.merge'),
      danger: true,
    });
    if (!isAgreed) return;
    await send('post', `/${table}/${item.id}/merge`, { intoId });
    onClose();
    notify.success(t('proposals.merged'));
  });

  return (
    <Sheet tall scroll={false} title={t('proposals.mergeNamed', { name })} onClose={onClose}>
      <NeedsConnection />
      <Text tone="quiet">{t(`proposals.chooseKept.${table}`)}</Text>
      <OptionList options={options} selected={[]} onPick={merge} />
      {isMerging && <Spinner />}
    </Sheet>
  );
};

export default MergeSheet;
