import { render, screen } from '@testing-library/react-native';
import { StyleSheet } from 'react-native';
import SaveButtons from '../components/students/SaveButtons';
import Fact from '../components/ui/text/Fact';

const PHONE_WIDTH = 360;

// React Native's test device enlarges text to 200%.
test('with large text, a value goes under its label', () => {
  render(<Fact label="Qualifications" value="Ingénieur halieute" />);
  expect(screen.getByText('Ingénieur halieute')).toBeVisible();
  expect(screen.root).toHaveStyle({ flexWrap: 'wrap' });
  const { flexBasis } = StyleSheet.flatten(screen.getByText('Qualifications').props.style);
  expect(flexBasis).toBeGreaterThan(PHONE_WIDTH / 2);
});

test('with large text, the two ways to save a student may take a line each', () => {
  render(<SaveButtons isSeries={false} />);
  expect(screen.root).toHaveStyle({ flexWrap: 'wrap' });
});
