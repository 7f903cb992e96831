import { StyleSheet } from 'react-native';
import { isTextLarge } from '../../config/theme';
import { Button, Row, useLanguage } from '../ui';

// A new student's two ways to save, on one line to leave room above the keyboard. The filled one is what Enter does.
const SaveButtons = ({ isSeries, busy, lastLabel = 'actions.save', onSave }) => {
  const { t } = useLanguage();
  const button = (addsAnother, label) => (
    <Button
      label={t(label)}
      variant={addsAnother === isSeries ? 'primary' : 'outline'}
      loading={busy && addsAnother === isSeries}
      onPress={() => onSave(addsAnother)}
      style={styles.button}
    />
  );

  return (
    <Row style={styles.line}>
      {button(true, 'students.saveAndAdd')}
      {button(false, lastLabel)}
    </Row>
  );
};

const styles = StyleSheet.create({
  line: { flexWrap: isTextLarge ? 'wrap' : 'nowrap', alignItems: 'stretch' },
  button: { flexGrow: 1, flexShrink: 1 },
});

export default SaveButtons;
