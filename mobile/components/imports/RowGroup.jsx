import { StyleSheet, View } from 'react-native';
import { space } from '../../config/theme';
import { ChoiceField, useLanguage } from '../ui';
import { choosing } from './decisions';
import RowList from './RowList';

// What can be chosen for a whole group, by action, with its label. The first is what happens unasked.
const LEFT_OUT = { skip: 'skip', read: 'read' };
const ACTIONS = {
  likely: { add: 'add', same: 'same', skip: 'skip' },
  differs: { same: 'keep', fill: 'fill', update: 'update' },
  id_held: { none: null, same: 'same', skip: 'skip' },
  record_of_another: { none: null, add: 'add', skip: 'skip' },
  ...Object.fromEntries(['above_header', 'total', 'note'].map((reason) => [reason, LEFT_OUT])),
};

// Rows that are alike, and in a preview the choice for all of them.
const RowGroup = ({ flow, group: { reason, count, rows }, onOpen }) => {
  const { t, format } = useLanguage();
  const { options, adjust } = flow;
  const actions = Object.entries((onOpen && ACTIONS[reason]) ?? {});
  const [usual] = actions[0] ?? [];
  const title = reason && t(`imports.reason.${reason}`);

  const choose = (action) => adjust(choosing(options, { reason }, action !== usual && { action, title }));

  return (
    <RowList flow={flow} title={title && format.parts(title, format.number(count))} {...{ rows, count, onOpen }}>
      {actions.length > 0 && (
        <View style={styles.choice}>
          <ChoiceField
            label={t('imports.choice.all')}
            options={actions.flatMap(([value, label]) => (label ? { value, label: t(`imports.choice.${label}`) } : []))}
            value={options.choices.find((choice) => choice.reason === reason)?.action ?? usual}
            onChange={choose}
          />
        </View>
      )}
    </RowList>
  );
};

const styles = StyleSheet.create({ choice: { paddingHorizontal: space.lg, paddingBottom: space.md } });

export default RowGroup;
