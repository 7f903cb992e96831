import { isValidElement } from 'react';
import { StyleSheet } from 'react-native';
import { colors } from '../../config/theme';
import { Box } from './elements';
import { tableStyles } from './tableStyles';
import Text from './Text';
import Touchable from './Touchable';

// One record of a RecordList at desk width.
const RecordRow = ({ record, columns, onOpen }) => {
  return (
    <Touchable role="row" onPress={onOpen && (() => onOpen(record))} style={[tableStyles.row, styles.row]}>
      {columns.map(({ key, flex = 1, render }, index) => {
        const content = render ? render(record) : record[key];
        return (
          <Box key={key} role="cell" style={{ flex }}>
            <Box style={tableStyles.cell}>
              {isValidElement(content) ? (
                content
              ) : (
                <Text variant={index === 0 ? 'label' : 'note'} style={tableStyles.text}>
                  {content ?? '–'}
                </Text>
              )}
            </Box>
          </Box>
        );
      })}
    </Touchable>
  );
};

const styles = StyleSheet.create({ row: { borderTopWidth: 1, borderTopColor: colors.line, outlineOffset: -2 } });

export default RecordRow;
