import { useState } from 'react';
import { QUESTION_SUBJECTS } from '../../../common/records/reference.js';
import { questionsAbout } from '../../../common/rules/questions.js';
import { findNamesake, localName } from '../../../common/rules/reference.js';
import { usualQuestions } from '../../../common/rules/usualQuestions.js';
import { useRead } from '../../hooks/useRead';
import { useReference } from '../../hooks/useReference';
import { send } from '../../stores/register';
import NeedsConnection from '../sync/NeedsConnection';
import {
  ActionRow,
  Badge,
  IconButton,
  Loaded,
  Rows,
  Screen,
  Tabs,
  Text,
  useAction,
  useIsWide,
  useLanguage,
} from '../ui';
import QuestionSheet from './QuestionSheet';

const change = ({ id, updatedAt }, changes) => send('put', `/questions/${id}`, { ...changes, updatedAt });

// A question with one button. `does` names its label, and `act` is what it runs.
const QuestionRow = ({ question, icon, does, act, onPress }) => {
  const { t, format, language } = useLanguage();
  const isWide = useIsWide();
  const [run, loading] = useAction(() => act());
  const name = localName(question, language);
  const choices = question.choices.filter(({ retired }) => !retired).map((choice) => localName(choice, language));

  return (
    <ActionRow
      title={name}
      note={(isWide && format.parts(...choices)) || t(`questions.type.${question.type}`)}
      end={question.sensitive && <Badge tone="warning" label={t('field.sensitive')} />}
      onPress={onPress}
      controls={
        <IconButton
          icon={icon}
          label={t(`questions.${does}`, { name })}
          disabled={!act}
          loading={loading}
          onPress={run}
        />
      }
    />
  );
};

const QuestionLists = ({ about, questions, onEdit }) => {
  const { t } = useLanguage();
  const [asked, retired] = [false, true].map((state) => questions.filter((question) => question.retired === state));
  const usual = usualQuestions().filter((question) => question.about === about && !findNamesake(questions, question));
  const list = (title, items, propsOf) =>
    items.length > 0 && (
      <Rows title={t(`questions.list.${title}`)}>
        {items.map((question, index) => (
          <QuestionRow
            key={question.id ?? question.name}
            question={question}
            {...propsOf(question, items[index - 1])}
          />
        ))}
      </Rows>
    );

  return (
    <>
      <Text tone="quiet">{t(`questions.purpose.${about}`)}</Text>
      {list('asked', asked, (question, above) => ({
        icon: 'arrow-up',
        does: 'moveUp',
        act: above && (() => change(question, { position: above.position })),
        onPress: () => onEdit(question),
      }))}
      {list('usual', usual, (question) => ({
        icon: 'add-circle-outline',
        does: 'addNamed',
        act: () => send('post', '/questions', question),
      }))}
      {list('retired', retired, (question) => ({
        icon: 'refresh-outline',
        does: 'askAgain',
        act: () => change(question, { retired: false }),
        onPress: () => onEdit(question),
      }))}
    </>
  );
};

// Where an administrator sets the programme's own questions.
const QuestionsScreen = () => {
  const { t } = useLanguage();
  const { questions, query } = useReference();
  const { data: settings } = useRead('/settings');
  const [about, setAbout] = useState('student');
  const [edited, setEdited] = useState(null);
  const hasVisits =
    settings?.followUpEnabled || about !== 'student' || questionsAbout(questions, 'followUp').length > 0;

  return (
    <Screen
      title={t('questions.title')}
      back="/settings"
      width="detail"
      primaryAction={{ label: t('questions.add'), icon: 'add', onPress: () => setEdited({ about, type: 'yesNo' }) }}
    >
      <NeedsConnection />
      {hasVisits && (
        <Tabs
          options={QUESTION_SUBJECTS.map((value) => ({ value, label: t(`questions.about.${value}`) }))}
          value={about}
          onChange={setAbout}
        />
      )}
      <Loaded query={query}>
        {() => <QuestionLists about={about} questions={questionsAbout(questions, about)} onEdit={setEdited} />}
      </Loaded>
      {edited && <QuestionSheet question={edited} onClose={() => setEdited(null)} />}
    </Screen>
  );
};

export default QuestionsScreen;
