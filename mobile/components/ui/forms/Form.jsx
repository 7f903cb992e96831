import { createContext } from 'react';
import { StyleSheet, View } from 'react-native';
import { space } from '../../../config/theme';
import { useStableCallback } from '../../../hooks/useStableCallback';

export const SubmitContext = createContext(null);

// Spaces its fields, and calls `onSubmit` when Enter is pressed in one.
const Form = ({ onSubmit, style, children }) => (
  <SubmitContext.Provider value={useStableCallback(() => onSubmit?.())}>
    <View style={[styles.form, style]}>{children}</View>
  </SubmitContext.Provider>
);

const styles = StyleSheet.create({ form: { gap: space.lg } });

export default Form;
