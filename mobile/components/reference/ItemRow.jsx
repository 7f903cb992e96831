import { localName } from '../../../common/rules/reference.js';
import { useConfirmedAction } from '../../hooks/useConfirmedAction';
import { send } from '../../stores/register';
import { ActionRow, Icon, IconButton, useLanguage } from '../ui';

// One item of a reference list, with its rename and delete buttons.
const ItemRow = ({ table, item, note, onOpen, onRename }) => {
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
      end={onOpen && <Icon name="chevron-forward" size={18} />}
      controls={
        <>
          <IconButton icon="create-outline" label={t('reference.renameNamed', { name })} onPress={onRename} />
          <IconButton icon="trash-outline" tone="quiet" label={t('reference.deleteNamed', { name })} onPress={remove} />
        </>
      }
    />
  );
};

export default ItemRow;
