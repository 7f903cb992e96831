import { Text } from '../ui';
import { tableStyles } from '../ui/lists/tableStyles';

// A table's first cell: the name, then any badge.
const NameCell = ({ name, children }) => (
  <>
    <Text variant="label" style={tableStyles.text}>
      {name}
    </Text>
    {children}
  </>
);

export default NameCell;
