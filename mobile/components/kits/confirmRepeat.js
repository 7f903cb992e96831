import { confirm } from '../ui';

const NAMES_SHOWN = 6;

/** Asks before an item goes to the people with these `names`, who have had it already. */
export const confirmRepeat = (item, names, { t, format }) =>
  names.length === 0 ||
  confirm({
    title: t('kits.again.title'),
    message: [
      t('kits.again.message', { item, number: names.length }),
      ...names.slice(0, NAMES_SHOWN).map((name) => `• ${format.isolated(name)}`),
      ...(names.length > NAMES_SHOWN ? ['…'] : []),
    ].join('\n'),
    confirmLabel: t('kits.again.confirm'),
  });
