import { StyleSheet } from 'react-native';
import { sizes } from '../../../config/theme';
import Icon from '../text/Icon';
import { memoBesides } from '../memoBesides';
import Spinner from '../feedback/Spinner';
import Touchable from './Touchable';

// A button drawn as an icon alone. `label` is what a screen reader says.
const IconButton = ({ icon, label, tone = 'primary', size = 24, loading, onPress, style, ...props }) => (
  <Touchable
    aria-label={label}
    aria-busy={loading}
    onPress={() => !loading && onPress?.()}
    style={[styles.button, style]}
    {...props}
  >
    {loading ? <Spinner aria-hidden tone={tone} /> : <Icon name={icon} size={size} tone={tone} />}
  </Touchable>
);

const styles = StyleSheet.create({
  button: {
    width: sizes.touch,
    height: sizes.touch,
    borderRadius: sizes.touch / 2,
    alignItems: 'center',
    justifyContent: 'center',
  },
});

export default memoBesides('onPress', IconButton);
