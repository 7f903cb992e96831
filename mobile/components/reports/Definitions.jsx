import { View } from 'react-native';
import { Card, Text, useLanguage } from '../ui';

// What a report's figures mean, from `items` of `{ label, value }`.
const Definitions = ({ items }) => (
  <Card title={useLanguage().t('reports.definitions')}>
    {items.map(({ label, value }) => (
      <View key={label}>
        <Text variant="label">{label}</Text>
        <Text variant="note" tone="quiet">
          {value}
        </Text>
      </View>
    ))}
  </Card>
);

export default Definitions;
