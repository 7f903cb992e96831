import { setStringAsync } from 'expo-clipboard';
import { router } from 'expo-router';
import { useConfirmedAction } from '../../hooks/useConfirmedAction';
import { useReference } from '../../hooks/useReference';
import { wholeAddressOf } from '../../services/api/client';
import { send } from '../../stores/register';
import { Button, Fact, IconButton, Notice, notify, Sheet, Text, TextField, useAction, useLanguage } from '../ui';

const CopyField = ({ label, value }) => {
  const { t } = useLanguage();
  const [copy] = useAction(async () => {
    if (await setStringAsync(value)) notify.success(t('dataKeys.copied'));
  });
  const button = <IconButton icon="copy-outline" size={20} label={t('dataKeys.copy', { label })} onPress={copy} />;
  return <TextField readOnly selectTextOnFocus keypad="url" label={label} value={value} end={button} />;
};

// A data key, with the addresses to give Excel. Only one that has just been made still has its secret, `key`.
const DataKeySheet = ({ dataKey: { id, name, key, withNames, projectId, regionIds }, tables, onClose }) => {
  const { t, format, language } = useLanguage();
  const { nameOf } = useReference();
  const [revoke, isRevoking] = useConfirmedAction({
    question: {
      title: t('dataKeys.revokeTitle', { name }),
      message: t('dataKeys.revokeMessage'),
      confirmLabel: t('dataKeys.revoke'),
      danger: true,
    },
    act: () => send('delete', `/data-keys/${id}`).then(onClose),
    done: t('dataKeys.revoked'),
  });
  const showUses = () => {
    onClose();
    router.push({ pathname: '/history', params: { userId: id } });
  };

  const footer = key ? (
    <Button label={t('actions.done')} onPress={onClose} />
  ) : (
    <>
      <Button variant="outline" label={t('dataKeys.uses')} onPress={showUses} />
      <Button variant="danger" label={t('dataKeys.revoke')} loading={isRevoking} onPress={revoke} />
    </>
  );

  return (
    <Sheet title={name} onClose={onClose} footer={footer}>
      {key ? (
        <>
          <Notice tone="warning" message={t('dataKeys.shownOnce')} />
          <CopyField label={t('dataKeys.key')} value={key} />
        </>
      ) : (
        <>
          {Boolean(projectId) && <Fact label={t('field.project')} value={nameOf(projectId)} />}
          <Fact
            label={t('dataKeys.places')}
            value={regionIds.length > 0 ? format.parts(...regionIds.map(nameOf)) : t('access.everywhere')}
          />
          <Fact label={t('history.field.withNames')} value={t(withNames ? 'shell.yes' : 'shell.no')} />
          <Notice tone="neutral" message={t('dataKeys.notShownAgain')} />
        </>
      )}
      <Text tone="quiet">{t('dataKeys.howTo')}</Text>
      {tables.map((table) => (
        <CopyField
          key={table.name}
          label={t(`dataOut.table.${table.name}`)}
          value={wholeAddressOf(table.path, { lang: language })}
        />
      ))}
    </Sheet>
  );
};

export default DataKeySheet;
