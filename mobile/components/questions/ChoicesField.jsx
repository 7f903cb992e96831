import { useState } from 'react';
import { StyleSheet, View } from 'react-native';
import { allNames, MOST_CHOICES } from '../../../common/records/reference.js';
import { colors, space } from '../../config/theme';
import { nameFieldsOf } from '../reference/useItemEditor';
import { Button, Field, IconButton, Row, TextField, useLanguage } from '../ui';

const withNameFields = (choice, language) => ({ ...choice, names: nameFieldsOf(choice, language) });

/** An editor compares its inputs as text, so the choices are held as JSON. The server keeps those that are retired. */
export const toTyped = (choices, language) => {
  const offered = choices.filter(({ retired }) => !retired);
  return JSON.stringify((offered.length > 0 ? offered : [{}, {}]).map((choice) => withNameFields(choice, language)));
};

/** A line left blank is no choice. One with only a translation goes by that. */
export const fromTyped = (typed) =>
  JSON.parse(typed).flatMap(({ names: { follows = 'name' }, ...choice }) => {
    const name = allNames({ ...choice, name: choice[follows] }).find((given) => given.trim());
    return name ? { ...choice, name } : [];
  });

// The choices of a question, a line each, and on request their translations.
const ChoicesField = ({ value, error, onChange }) => {
  const { t, language } = useLanguage();
  const [isTranslating, setTranslating] = useState(false);
  const [added, setAdded] = useState(null);
  const choices = JSON.parse(value);
  const put = (next) => onChange(JSON.stringify(next));

  const add = () => {
    setAdded(choices.length);
    put([...choices, withNameFields({}, language)]);
  };
  const input = (choice, field, props) => (
    <TextField
      key={field}
      value={choice[field]}
      maxLength={150}
      autoComplete="off"
      onChange={(text) => put(choices.map((other) => (other === choice ? { ...choice, [field]: text } : other)))}
      {...props}
    />
  );

  return (
    <Field error={error} style={styles.list}>
      {choices.map((choice, index) => {
        const label = t('questions.choiceNumber', { number: index + 1 });
        const remove = () => put(choices.filter((other) => other !== choice));
        const end = (
          <IconButton
            icon="close"
            size={20}
            tone="quiet"
            label={t('shell.removeNamed', { name: label })}
            onPress={remove}
          />
        );
        return (
          <View key={index} style={styles.list}>
            {input(choice, choice.names.main, { label, end, autoFocus: index === added })}
            {isTranslating && (
              <View style={styles.translations}>
                {choice.names.others.map((field) => input(choice, field, { label: t(`reference.${field}`) }))}
              </View>
            )}
          </View>
        );
      })}
      <Row spread>
        <Button
          variant="text"
          icon="add"
          label={t('questions.addChoice')}
          disabled={choices.length >= MOST_CHOICES}
          onPress={add}
        />
        {!isTranslating && (
          <Button
            variant="text"
            icon="language-outline"
            label={t('questions.translate')}
            onPress={() => setTranslating(true)}
          />
        )}
      </Row>
    </Field>
  );
};

const styles = StyleSheet.create({
  list: { gap: space.md },
  translations: { gap: space.sm, paddingStart: space.md, borderStartWidth: 2, borderStartColor: colors.line },
});

export default ChoicesField;
