import { router } from 'expo-router';
import { useState } from 'react';
import { StyleSheet, View } from 'react-native';
import { space } from '../../config/theme';
import { SECTIONS, useOpenSection } from '../shell/sections';
import { ActionRow, Button, Row, Text, useLanguage } from '../ui';

// A title that unfolds into its steps and a link to their screen.
const HelpTopic = ({ topic: { icon, title, steps, screen, path } }) => {
  const { t } = useLanguage();
  const [isOpen, setOpen] = useState(false);
  const openSection = useOpenSection();
  // A section lies under this screen: pushing it would stack a second set of tabs.
  const section = SECTIONS.find((one) => one.path === path);
  const openScreen = () => (section ? openSection(section) : router.push(path));

  return (
    <>
      <ActionRow
        icon={icon}
        title={title}
        arrow={isOpen ? 'chevron-up' : 'chevron-down'}
        aria-expanded={isOpen}
        onPress={() => setOpen(!isOpen)}
      />
      {isOpen && (
        <View style={styles.answer}>
          {steps.map((parts, index) => (
            <View key={index} style={styles.step}>
              <Text variant="strong" tone="info" center style={styles.number}>
                {index + 1}
              </Text>
              <Text style={styles.words}>
                {parts.map(({ text, isLabel }, place) => (
                  <Text key={place} variant={isLabel ? 'strong' : 'body'}>
                    {text}
                  </Text>
                ))}
              </Text>
            </View>
          ))}
          <Row>
            <Button variant="outline" label={t('help.open', { screen })} onPress={openScreen} />
          </Row>
        </View>
      )}
    </>
  );
};

const styles = StyleSheet.create({
  answer: { gap: space.md, padding: space.lg, paddingTop: space.sm },
  step: { flexDirection: 'row', gap: space.md },
  number: { minWidth: 22 },
  words: { flex: 1 },
});

export default HelpTopic;
