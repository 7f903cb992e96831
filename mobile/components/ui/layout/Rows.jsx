import { Children, Fragment } from 'react';
import { StyleSheet } from 'react-native';
import { Divider } from 'react-native-paper';
import { space } from '../../../config/theme';
import Card from './Card';

// A card of rows with a line between them.
const Rows = ({ children, ...card }) => (
  <Card flush {...card}>
    {Children.toArray(children).map((row, index) => (
      <Fragment key={row.key}>
        {index > 0 && <Divider bold style={styles.divider} />}
        {row}
      </Fragment>
    ))}
  </Card>
);

const styles = StyleSheet.create({ divider: { marginHorizontal: space.lg } });

export default Rows;
