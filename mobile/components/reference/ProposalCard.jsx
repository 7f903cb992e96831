import { StyleSheet, View } from 'react-native';
import { useRead } from '../../hooks/useRead';
import { useReference } from '../../hooks/useReference';
import { send } from '../../stores/register';
import { likeItems } from '../places/likeNames';
import { parentOf } from '../places/referenceOptions';
import { Button, Card, Notice, notify, Row, Text, useAction, useLanguage } from '../ui';

const STUDENT_FILTERS = { regions: 'regionId', cooperatives: 'cooperativeId' };
const NOUNS = { regions: 'field.village', cooperatives: 'field.cooperative' };

// A village or cooperative that a clerk proposed, with what an administrator can make of it.
const ProposalCard = ({ table, item, onRename, onMerge }) => {
  const { t, format } = useLanguage();
  const reference = useReference();
  const students = useRead('/students', { [STUDENT_FILTERS[table]]: item.id, pageSize: 1 }).data;
  const name = reference.nameOf(item.id);
  const likeNames = likeItems(reference, table, item).map(({ id }) => reference.nameOf(id));

  const [accept, isAccepting] = useAction(async () => {
    await send('post', `/${table}/${item.id}/confirm`);
    notify.success(t('reference.added', { name }));
  });

  return (
    <Card title={name}>
      <View>
        <Text variant="note" tone="quiet">
          {format.parts(t(NOUNS[table]), ...reference.pathNames(parentOf(item)).reverse())}
        </Text>
        <Text variant="note" tone="quiet">
          {students && t('students.count', { count: students.total, number: format.number(students.total) })}
        </Text>
      </View>
      {likeNames.length > 0 && (
        <Notice tone="warning" title={t('proposals.likeNames')} message={format.parts(...likeNames)} />
      )}
      <Row>
        <Button variant="outline" label={t('actions.rename')} onPress={onRename} style={styles.button} />
        <Button variant="outline" label={t('proposals.merge')} onPress={onMerge} style={styles.button} />
        <Button label={t('proposals.confirm')} loading={isAccepting} onPress={accept} style={styles.button} />
      </Row>
    </Card>
  );
};

const styles = StyleSheet.create({ button: { flexGrow: 1 } });

export default ProposalCard;
