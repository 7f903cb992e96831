import { StyleSheet, View } from 'react-native';
import { space } from '../../config/theme';
import { Avatar, Button, Icon, Row, Text, useLanguage } from '../ui';

// One numbered step of setting up. Only the step to take now has a filled button.
const FirstStep = ({ number, title, hint, isDone, isNext, actions }) => {
  const { t } = useLanguage();
  return (
    <View style={styles.step}>
      {isDone ? <Icon name="checkmark-circle" size={32} tone="success" /> : <Avatar name={String(number)} size={32} />}
      <View style={styles.words}>
        <Text variant="strong">{title}</Text>
        <Text variant="note" tone="quiet">
          {isDone ? t('actions.done') : hint}
        </Text>
        {!isDone && actions && (
          <Row style={styles.actions}>
            {actions.map((action, index) => (
              <Button key={action.label} variant={isNext && index === 0 ? 'primary' : 'outline'} {...action} />
            ))}
          </Row>
        )}
      </View>
    </View>
  );
};

const styles = StyleSheet.create({
  step: { flexDirection: 'row', alignItems: 'flex-start', gap: space.md, padding: space.lg },
  words: { flex: 1 },
  actions: { marginTop: space.md },
});

export default FirstStep;
