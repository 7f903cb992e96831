import { useState } from 'react';
import { answerRuleOf, LONGEST_ANSWER } from '../../../common/rules/questions.js';
import { localName } from '../../../common/rules/reference.js';
import { ChoiceField, SelectField, TextField, useLanguage } from '../ui';

const YesOrNo = ({ question: _question, ...field }) => {
  const { t } = useLanguage();
  const options = [
    { value: true, label: t('shell.yes') },
    { value: false, label: t('shell.no') },
    { value: null, label: t('questions.notAsked'), tone: 'neutral', icon: null },
  ];
  return <ChoiceField {...field} options={options} />;
};

const Choice = ({ question, ...field }) => {
  const { t, language } = useLanguage();
  const options = question.choices
    .filter(({ id, retired }) => !retired || id === field.value)
    .map((choice) => ({ value: choice.id, label: localName(choice, language) }));
  return <SelectField {...field} options={options} placeholder={t('questions.notAsked')} />;
};

// The form gets a number as soon as the text is one, while the box keeps what was typed, such as "2,".
const Amount = ({ question, value, onChange, ...field }) => {
  const [typed, setTyped] = useState({});
  const change = (text) => {
    const rule = answerRuleOf(question);
    const read = rule.isValidSync(text) ? rule.cast(text) : text;
    setTyped({ text, read });
    onChange(read);
  };
  return <TextField {...field} keypad="decimal" value={typed.read === value ? typed.text : value} onChange={change} />;
};

const Words = ({ question: _question, ...field }) => (
  <TextField {...field} maxLength={LONGEST_ANSWER} autoComplete="off" />
);

const INPUTS = { yesNo: YesOrNo, choice: Choice, number: Amount, text: Words };

// The input that fits a question's type.
const AnswerInput = ({ question, value = null, ...field }) => {
  const { t, language } = useLanguage();
  const Input = INPUTS[question.type];
  return (
    <Input
      {...field}
      question={question}
      value={value}
      label={localName(question, language)}
      hint={question.sensitive ? t('questions.hiddenFromViewers') : undefined}
    />
  );
};

export default AnswerInput;
