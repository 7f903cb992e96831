import { Children, Fragment } from 'react';
import { StyleSheet, View } from 'react-native';
import { colors, space } from '../../../config/theme';
import Card from './Card';

// A card of rows with a line between them.
const Rows = ({ children, ...card }) => (
  <Card flush {...card}>
    {Children.toArray(children).map((row, index) => (
      <Fragment key={row.key}>
        {index > 0 && DIVIDER}
        {row}
      </Fragment>
    ))}
  </Card>
);

const styles = StyleSheet.create({ divider: { height: 1, marginHorizontal: space.lg, backgroundColor: colors.line } });

const DIVIDER = <View style={styles.divider} />;

export default Rows;
