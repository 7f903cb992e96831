import { answerTables } from '../../../common/locales/reportWording.js';
import { answerKeysIn, questionIdIn } from '../../../common/rules/questions.js';
import { useQuestions } from '../questions/useQuestions';
import { BarList, Card, Columns, Text, useLanguage } from '../ui';

// One figure by the answers to each of the programme's questions. A visit's question goes by those followed up.
const AnswerCharts = ({ report, figure: chosen, onOpen }) => {
  const wording = useLanguage();
  const { t } = wording;
  const seen = useQuestions();

  const cards = answerTables(report, wording).map(({ question, title, rows, figures }) => {
    const figure = figures.includes(chosen) ? chosen : figures[0];
    const items = rows.map(({ key, name, [figure]: value }) => ({ key, value, label: name }));
    const others = answerKeysIn(report.filters.answer).filter((key) => questionIdIn(key) !== question.id);
    const mayOpen = onOpen && seen.some(({ id }) => id === question.id);
    return (
      <Card key={question.id} title={title}>
        {figure !== chosen && (
          <Text variant="note" tone="quiet">
            {t(`reports.figure.${figure}`)}
          </Text>
        )}
        <BarList
          items={items}
          onPress={mayOpen ? ({ key }) => onOpen({ figure, answer: [...others, key].join() }) : undefined}
        />
        {items.some(({ value }) => value === null) && (
          <Text variant="caption" tone="quiet">
            {t('questions.hiddenWhy')}
          </Text>
        )}
      </Card>
    );
  });
  const half = Math.ceil(cards.length / 2);
  return cards.length > 0 && <Columns start={cards.slice(0, half)} end={cards.slice(half)} />;
};

export default AnswerCharts;
