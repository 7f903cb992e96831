import { useState } from 'react';
import { answerGroupName, answerGroupsOf, answerGroupTitle, answerKeysIn } from '../../../common/rules/questions.js';
import { localName } from '../../../common/rules/reference.js';
import { Button, Field, NamedPill, Pill, PillRow, Sheet, useLanguage } from '../ui';
import { useQuestions } from './useQuestions';

// The filter by choices and yes-or-no answers, one for each question at most. A programme with none doesn't see it.
const AnswerFilter = ({ value, onChange }) => {
  const wording = useLanguage();
  const { t, format, language } = wording;
  const [isOpen, setOpen] = useState(false);
  const questions = useQuestions().filter((question) => answerGroupsOf(question).length > 0);
  const isChosen = ({ key }) => answerKeysIn(value).includes(key);
  const chosen = questions.flatMap(answerGroupsOf).filter(isChosen);
  const close = () => setOpen(false);

  const toggle = (group) => {
    const others = chosen.filter(({ question }) => question.id !== group.question.id);
    onChange([...others, ...(isChosen(group) ? [] : [group])].map(({ key }) => key).join() || null);
  };

  if (questions.length === 0 && !value) return null;
  return (
    <>
      <NamedPill
        label={t('field.answers')}
        name={format.parts(...chosen.map((group) => answerGroupTitle(group, wording)))}
        value={value}
        onChange={onChange}
        onPress={() => setOpen(true)}
      />
      <Sheet
        visible={isOpen}
        title={t('field.answers')}
        onClose={close}
        footer={<Button label={t('actions.done')} onPress={close} />}
      >
        {questions.map((question) => (
          <Field key={question.id} label={localName(question, language)}>
            <PillRow wrap>
              {answerGroupsOf(question).map((group) => (
                <Pill
                  key={group.key}
                  label={answerGroupName(group, wording)}
                  aria-label={answerGroupTitle(group, wording)}
                  active={isChosen(group)}
                  onPress={() => toggle(group)}
                />
              ))}
            </PillRow>
          </Field>
        ))}
      </Sheet>
    </>
  );
};

export default AnswerFilter;
