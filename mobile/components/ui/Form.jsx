import { createContext } from 'react';
import { StyleSheet } from 'react-native';
import { space } from '../../config/theme';
import { useStableCallback } from '../../hooks/useStableCallback';
import { Box } from './elements';

export const SubmitContext = createContext(null);

// Spaces its fields, and calls `onSubmit` when Enter is pressed in one.
const Form = ({ onSubmit, style, children }) => (
  <SubmitContext.Provider value={useStableCallback(() => onSubmit?.())}>
    <Box style={[styles.form, style]}>{children}</Box>
  </SubmitContext.Provider>
);

const styles = StyleSheet.create({ form: { gap: space.lg } });

export default Form;
