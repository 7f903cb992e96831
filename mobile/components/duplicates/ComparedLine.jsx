import { useImperativeHandle, useRef } from 'react';
import { StyleSheet, View } from 'react-native';
import { colors, radius, sizes, space } from '../../config/theme';
import { Button, Icon, Text, Touchable, useLanguage, useReveal } from '../ui';
import { SIDES } from './comparedLines';

const ViewButtons = ({ documents, onView }) => {
  const { t } = useLanguage();
  return (
    <View style={styles.sides}>
      {documents.map((document) => (
        <View key={document.url} style={styles.side}>
          <Button variant="text" icon="eye-outline" label={t('duplicates.view')} onPress={() => onView(document)} />
        </View>
      ))}
    </View>
  );
};

// One value of two records, side by side. Where they clash, each side is a choice.
const ComparedLine = ({ ref, line, choice, isMissed, onChoose, onView }) => {
  const reveal = useReveal();
  const whole = useRef(null);
  useImperativeHandle(ref, () => ({ reveal: () => reveal(whole) }));

  return (
    <View ref={whole} collapsable={false} style={styles.line}>
      <Text variant="label" tone={isMissed ? 'danger' : 'quiet'}>
        {line.label}
      </Text>
      <View
        role={line.isClash ? 'radiogroup' : undefined}
        aria-label={line.isClash ? line.label : undefined}
        style={styles.sides}
      >
        {SIDES.map((side) =>
          line.isClash ? (
            <Touchable
              key={side}
              role="radio"
              aria-checked={side === choice}
              onPress={() => onChoose(side)}
              style={[styles.side, styles.choice, isMissed && styles.missed, side === choice && styles.chosen]}
            >
              <Icon
                name={side === choice ? 'radio-button-on' : 'radio-button-off'}
                tone={side === choice ? 'primary' : 'quiet'}
              />
              <Text variant="note" style={styles.side}>
                {line[side]}
              </Text>
            </Touchable>
          ) : (
            <Text key={side} style={styles.side}>
              {line[side] || '–'}
            </Text>
          ),
        )}
      </View>
      {line.documents && <ViewButtons documents={line.documents} onView={onView} />}
    </View>
  );
};

const styles = StyleSheet.create({
  line: { gap: space.xs, paddingHorizontal: space.lg, paddingVertical: space.md },
  sides: { flexDirection: 'row', gap: space.sm },
  side: { flex: 1, minWidth: 0 },
  choice: {
    minHeight: sizes.touch,
    flexDirection: 'row',
    alignItems: 'center',
    gap: 6,
    padding: space.sm,
    borderWidth: 1,
    borderColor: colors.outline,
    borderRadius: radius.control,
  },
  missed: { borderColor: colors.danger },
  chosen: { borderColor: colors.primary, backgroundColor: colors.infoTint },
});

export default ComparedLine;
