import { isValidElement } from 'react';
import { StyleSheet, View } from 'react-native';
import { colors } from '../../../config/theme';
import { tableStyles } from './tableStyles';
import Text from '../text/Text';
import Touchable from '../buttons/Touchable';

// One record of a RecordList at desk width.
const RecordRow = ({ record, columns, onOpen }) => {
  return (
    <Touchable role="row" onPress={onOpen && (() => onOpen(record))} style={[tableStyles.row, styles.row]}>
      {columns.map(({ key, flex = 1, render }, index) => {
        const content = render ? render(record) : record[key];
        return (
          <View key={key} role="cell" style={{ flex }}>
            <View style={tableStyles.cell}>
              {isValidElement(content) ? (
                content
              ) : (
                <Text variant={index === 0 ? 'label' : 'note'} style={tableStyles.text}>
                  {content ?? '–'}
                </Text>
              )}
            </View>
          </View>
        );
      })}
    </Touchable>
  );
};

const styles = StyleSheet.create({ row: { borderTopWidth: 1, borderTopColor: colors.line, outlineOffset: -2 } });

export default RecordRow;
