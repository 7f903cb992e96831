import { View } from 'react-native';
import { colors } from '../../../config/theme';
import { inputStyles } from '../forms/inputStyles';
import SystemPicker from './SystemPicker';

// Android draws the chosen value and opens its own dialog.
const SelectControl = ({ invalid, ...picker }) => (
  <View style={[inputStyles.box, invalid && inputStyles.invalid, picker.disabled && inputStyles.disabled]}>
    <SystemPicker
      {...picker}
      dropdownIconColor={colors.quiet}
      style={{ flex: 1, color: picker.chosen ? colors.text : colors.quiet }}
    />
  </View>
);

export default SelectControl;
