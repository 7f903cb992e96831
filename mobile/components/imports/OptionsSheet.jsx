import { Button, Form, Sheet, useLanguage } from '../ui';

// A sheet of options. However it is closed, `onApply` keeps what was chosen.
const OptionsSheet = ({ title, onApply, onClose, children }) => {
  const { t } = useLanguage();
  const finish = () => {
    onClose();
    if (onApply) onApply();
  };

  return (
    <Sheet title={title} footer={<Button label={t('actions.done')} onPress={finish} />} onClose={finish}>
      <Form onSubmit={finish}>{children}</Form>
    </Sheet>
  );
};

export default OptionsSheet;
