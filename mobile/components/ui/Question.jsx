import { useLanguage } from '../../stores/languageStore';
import Button from './Button';
import Panel from './Panel';
import Text from './Text';

// What `confirm` shows.
const Question = ({ title, message, confirmLabel, cancelLabel, danger, answer }) => {
  const { t } = useLanguage();
  const footer = (
    <>
      <Button variant="outline" label={cancelLabel ?? t('actions.cancel')} onPress={() => answer(false)} />
      <Button
        variant={danger ? 'danger' : 'primary'}
        label={confirmLabel ?? t('actions.confirm')}
        onPress={() => answer(true)}
      />
    </>
  );

  return (
    <Panel title={title} footer={footer} onClose={() => answer(false)}>
      {Boolean(message) && <Text tone="quiet">{message}</Text>}
    </Panel>
  );
};

export default Question;
