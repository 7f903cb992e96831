import { useEffect, useRef, useState } from 'react';
import { StyleSheet, View } from 'react-native';
import { space } from '../../config/theme';
import { Button, describeError, useLanguage, useReveal } from '../ui';
import AnswerInput from './AnswerInput';
import { useQuestions } from './useQuestions';

// The questions `about` a record, folded under "More". `faultOf(questionId)` may give the code of an answer's error.
const AnswerInputs = ({ about, value: answers = {}, onChange, faultOf = () => null }) => {
  const { t } = useLanguage();
  const questions = useQuestions(about).filter(({ id, retired }) => !retired || id in answers);
  const [isOpen, setOpen] = useState(false);
  const firstFaulty = questions.find(({ id }) => faultOf(id));
  const faultyView = useRef(null);
  const reveal = useReveal();

  if (firstFaulty && !isOpen) setOpen(true);
  useEffect(() => {
    if (firstFaulty) reveal(faultyView);
  }, [firstFaulty, reveal]);

  if (questions.length === 0) return null;
  return (
    <>
      <Button
        variant="text"
        icon={isOpen ? 'chevron-up' : 'chevron-down'}
        label={t('questions.more')}
        aria-expanded={isOpen}
        onPress={() => setOpen(!isOpen)}
        style={styles.fold}
      />
      {isOpen &&
        questions.map((question) => (
          <View key={question.id} ref={question === firstFaulty ? faultyView : undefined} collapsable={false}>
            <AnswerInput
              question={question}
              value={answers[question.id]}
              error={faultOf(question.id) && describeError({ code: faultOf(question.id) })}
              onChange={(value) => {
                reveal(null);
                onChange({ ...answers, [question.id]: value === '' ? null : value });
              }}
            />
          </View>
        ))}
    </>
  );
};

const styles = StyleSheet.create({ fold: { alignSelf: 'flex-start', marginStart: -space.md } });

export default AnswerInputs;
