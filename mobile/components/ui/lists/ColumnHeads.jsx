import { View } from 'react-native';
import Icon from '../text/Icon';
import { tableStyles } from './tableStyles';
import Text from '../text/Text';
import Touchable from '../buttons/Touchable';

// The head of a RecordList's table. Pressing a sortable column sorts by it, and pressing it again reverses the order.
const ColumnHeads = ({ columns, sort, onSort }) => (
  <View role="row" style={tableStyles.row}>
    {columns.map(({ key, title, flex = 1, sortable }) => {
      const isSorted = sort?.key === key;
      const [order, arrow] = sort?.descending ? ['descending', 'arrow-down'] : ['ascending', 'arrow-up'];
      return (
        <View key={key} role="columnheader" aria-sort={isSorted ? order : undefined} style={{ flex }}>
          <Touchable
            onPress={sortable && (() => onSort({ key, descending: isSorted && !sort.descending }))}
            style={tableStyles.cell}
          >
            <Text variant="badge" tone={isSorted ? 'text' : 'quiet'} style={tableStyles.text}>
              {title}
            </Text>
            {sortable && (
              <Icon name={isSorted ? arrow : 'swap-vertical'} size={14} tone={isSorted ? 'primary' : 'pale'} />
            )}
          </Touchable>
        </View>
      );
    })}
  </View>
);

export default ColumnHeads;
