import { Linking, StyleSheet, View } from 'react-native';
import { cardSurface, space } from '../../config/theme';
import { Badge, Button, memoBesides, Row, Text, useAction, useLanguage } from '../ui';
import VisitFields from './VisitFields';

// Someone who is due, and the `visit` being filled in for them. Without `onChange(due, changes)` it is only read.
const DueCard = ({ due, visit, faults, isGone, onChange }) => {
  const { t, format } = useLanguage();
  const { fullName, phone, triedOn } = due;
  const [call] = useAction(() => Linking.openURL(`tel:${phone}`));

  return (
    <View role="group" aria-label={fullName} style={styles.card}>
      <Row spread>
        <View style={styles.words}>
          <Text variant="strong">{fullName}</Text>
          <Text variant="note" tone="quiet">
            {format.parts(t(`gender.${due.gender}`), due.birthDate.slice(0, 4))}
          </Text>
        </View>
        {phone && (
          <Button
            variant="text"
            icon="call-outline"
            label={format.isolated(phone)}
            aria-label={t('followUps.call', { phone })}
            onPress={call}
          />
        )}
      </Row>
      <Text variant="note">{due.title}</Text>
      {(isGone || triedOn) && (
        <Badge
          tone="warning"
          label={isGone ? t('followUps.gone') : t('followUps.tried', { date: format.date(triedOn) })}
        />
      )}
      {onChange && (
        <VisitFields
          aria-label={fullName}
          visit={visit ?? {}}
          taught={due.subjectIds}
          gender={due.gender}
          faults={faults}
          onChange={(changes) => onChange(due, changes)}
          onClear={() => onChange(due, null)}
        />
      )}
    </View>
  );
};

const styles = StyleSheet.create({
  card: { ...cardSurface, gap: space.sm, marginBottom: space.sm, padding: space.md },
  words: { flexGrow: 1, flexShrink: 1, flexBasis: 150 },
});

export default memoBesides('onChange', DueCard);
