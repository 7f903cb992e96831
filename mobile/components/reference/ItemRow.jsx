import { localName } from '../../../common/rules/reference.js';
import { useConfirmedAction } from '../../hooks/useConfirmedAction';
import { send } from '../../stores/register';
import { ActionRow, Badge, Icon, IconButton, useLanguage } from '../ui';

// One item of a reference list, with its rename, merge and delete buttons.
const ItemRow = ({ table, item, note, onOpen, onRename, onMerge }) => {
  const { t, language } = useLanguage();
  const name = localName(item, language);

  const [remove] = useConfirmedAction({
    question: {
      title: t('reference.confirmDelete', { name }),
      message: t('reference.deleteMessage'),
      confirmLabel: t('actions.delete'),
      danger: true,
    },
    act: () => send('delete', `/${table}/${item.id}`),
  });

  return (
    <ActionRow
      title={name}
      note={note}
      onPress={onOpen}
      end={
        item.proposed ? (
          <Badge tone="warning" label={t('proposals.badge')} />
        ) : (
          onOpen && <Icon name="chevron-forward" size={18} />
        )
      }
      controls={
        <>
          <IconButton icon="create-outline" label={t('reference.renameNamed', { name })} onPress={onRename} />
          {onMerge && (
            <IconButton
              icon="git-merge-outline"
              tone="quiet"
              label={t('proposals.mergeNamed', { name })}
              onPress={onMerge}
            />
          )}
          <IconButton icon="trash-outline" tone="quiet" label={t('reference.deleteNamed', { name })} onPress={remove} />
        </>
      }
    />
  );
};

export default ItemRow;
