import { answerInWords } from '../../../common/rules/questions.js';
import { localName } from '../../../common/rules/reference.js';
import { Fact, useLanguage } from '../ui';
import { useQuestions } from './useQuestions';

// A line for each question that a record has answered.
const AnswerFacts = ({ about, answers }) => {
  const wording = useLanguage();
  return useQuestions(about)
    .filter(({ id }) => answers?.[id] != null)
    .map((question) => (
      <Fact
        key={question.id}
        label={localName(question, wording.language)}
        value={answerInWords(question, answers[question.id], wording)}
      />
    ));
};

export default AnswerFacts;
