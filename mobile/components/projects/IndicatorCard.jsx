import { StyleSheet, View } from 'react-native';
import { describeItem, spanTitles } from '../../../common/locales/progressWording.js';
import { SPANS, SUBGROUPS, TARGETS } from '../../../common/rules/projects.js';
import { radius, sizes, space } from '../../config/theme';
import { Card, Grid, IconButton, Row, Text, Touchable, useLanguage } from '../ui';
import IndicatorBars from './IndicatorBars';

const SpanFigures = ({ item, span, title, onOpen }) => {
  const { t, format } = useLanguage();
  const figure = (group) => {
    const value = format.number((group ? item[group] : item)[span]);
    const label = t(group ? `reports.figure.${group}` : 'projects.total');
    return (
      <Touchable
        key={label}
        aria-label={onOpen && `${value} ${label}, ${title}`}
        onPress={onOpen && (() => onOpen({ item, span, group }))}
        style={styles.figure}
      >
        <Text variant={group ? 'strong' : 'title'} tone={onOpen ? 'info' : 'text'}>
          {value}
        </Text>
        <Text variant="caption" tone="quiet">
          {label}
        </Text>
      </Touchable>
    );
  };

  return (
    <View>
      <Text variant="label" tone="quiet">
        {title}
      </Text>
      <Row style={styles.figures}>
        {figure()}
        {item.women && Object.keys(SUBGROUPS).map(figure)}
      </Row>
      {TARGETS[span] && <IndicatorBars item={item} span={span} />}
    </View>
  );
};

// One `item` of a `progress` table. `onOpen` is told which of its figures was pressed.
const IndicatorCard = ({ progress, item, onOpen, onEdit }) => {
  const wording = useLanguage();
  const { name, counts } = describeItem(progress, item, wording);
  const titles = spanTitles(progress, wording);

  return (
    <Card>
      <View style={styles.top}>
        <View style={styles.words}>
          <Text role="heading" aria-level={2} variant="heading">
            {name}
          </Text>
          {counts !== name && (
            <Text variant="note" tone="quiet">
              {counts}
            </Text>
          )}
        </View>
        {onEdit && (
          <IconButton
            icon="create-outline"
            tone="primary"
            label={wording.t('projects.editIndicator', { name })}
            onPress={() => onEdit(item)}
            style={styles.edit}
          />
        )}
      </View>
      <Grid columns={1} wideColumns={3}>
        {SPANS.map((span) => (
          <SpanFigures
            key={span}
            item={item}
            span={span}
            title={titles[span].title}
            onOpen={item.sensitive ? undefined : onOpen}
          />
        ))}
      </Grid>
      {item.sensitive && (
        <Text variant="caption" tone="quiet">
          {wording.t('questions.hiddenWhy')}
        </Text>
      )}
    </Card>
  );
};

const styles = StyleSheet.create({
  top: { flexDirection: 'row', alignItems: 'flex-start' },
  words: { flex: 1 },
  edit: { marginVertical: -space.sm, marginEnd: -space.sm },
  figures: { alignItems: 'flex-end', marginHorizontal: -space.sm },
  figure: {
    minWidth: 72,
    minHeight: sizes.touch,
    justifyContent: 'flex-end',
    paddingHorizontal: space.sm,
    paddingVertical: space.xs,
    borderRadius: radius.control,
  },
});

export default IndicatorCard;
