import { useState } from 'react';
import { COURSE_KINDS } from '../../../common/rules/courses.js';
import { useEveryPage } from '../../hooks/useEveryPage';
import { useReference } from '../../hooks/useReference';
import { useToday } from '../../hooks/useToday';
import { newId } from '../../stores/register';
import { referenceOptions } from '../places/referenceOptions';
import VillageChooser from '../places/VillageChooser';
import NewTeacherSheet from '../teachers/NewTeacherSheet';
import { Button, Field, OptionList, PickerBox, Sheet, Text, useAction, useLanguage } from '../ui';
import { saveCourse } from './useCourseEditor';

const CAPACITY = 30;
const ASKED = ['village', 'specialty', 'kind', 'teacher'];
const STAFF = ['teacher', 'assistant'];

/** What each question but the village offers. Teachers of the specialty come first. */
const useOptions = (answers) => {
  const { t } = useLanguage();
  const reference = useReference();
  const { records: teachers } = useEveryPage('/teachers', { active: true });
  const none = { value: null, label: t('courses.form.noLead') };
  const teachesIt = ({ specialtyIds }) => Number(specialtyIds.includes(answers.specialty));
  const staffBesides = (takenId) => [
    none,
    ...teachers
      .filter(({ id }) => id !== takenId)
      .sort((first, second) => teachesIt(second) - teachesIt(first))
      .map(({ id, name }) => ({ value: id, label: name })),
  ];

  return {
    specialty: referenceOptions(reference, reference.specialties),
    kind: COURSE_KINDS.map((value) => ({ value, label: t(`courseKind.${value}`) })),
    teacher: staffBesides(answers.assistant),
    assistant: staffBesides(answers.teacher),
    ...(reference.projects.length > 0 && { project: [none, ...referenceOptions(reference, reference.projects)] }),
  };
};

// Makes a course of one day, today, from four answers of a tap each, which are then shown together to be checked.
const StartSession = ({ onStarted, onClose }) => {
  const { t, format } = useLanguage();
  const { nameOf } = useReference();
  const today = useToday();
  const [id] = useState(newId);
  const [answers, setAnswers] = useState({});
  const [reopened, setReopened] = useState(null);
  const [isAddingTeacher, setAddingTeacher] = useState(false);
  const options = useOptions(answers);
  const question = reopened ?? ASKED.find((name) => !(name in answers));

  const answer = (value) => {
    setAnswers({ ...answers, [question]: value });
    setReopened(null);
    setAddingTeacher(false);
  };

  const [start, isStarting] = useAction(async () => {
    const values = {
      title: nameOf(answers.specialty),
      kind: answers.kind,
      villageId: answers.village,
      specialtyId: answers.specialty,
      projectId: answers.project,
      leadTeacherId: answers.teacher,
      assistantIds: answers.assistant ? [answers.assistant] : [],
      startDate: today,
      endDate: today,
      capacity: CAPACITY,
    };
    await saveCourse({ id, values });
    onClose();
    onStarted({ id });
  });

  if (!question) {
    const wordsFor = (name) =>
      options[name]?.find(({ value }) => value === answers[name])?.label ?? nameOf(answers[name]);
    const footer = <Button label={t('today.confirm')} loading={isStarting} onPress={start} />;
    return (
      <Sheet tall title={t('today.start')} footer={footer} onClose={onClose}>
        {['village', ...Object.keys(options)].map((name) => (
          <Field key={name} label={t(`today.label.${name}`)} optional={!ASKED.includes(name)}>
            <PickerBox label={t(`today.label.${name}`)} text={wordsFor(name)} onPress={() => setReopened(name)} />
          </Field>
        ))}
        <Text variant="note" tone="quiet">
          {t('today.filledIn', { date: format.date(today), capacity: CAPACITY })}
        </Text>
      </Sheet>
    );
  }

  const addTeacher = STAFF.includes(question) && (
    <Button variant="outline" icon="add" label={t('today.addPerson')} onPress={() => setAddingTeacher(true)} />
  );
  return (
    <Sheet
      tall
      scroll={false}
      title={t(`today.label.${question}`)}
      footer={addTeacher}
      onClose={reopened ? () => setReopened(null) : onClose}
    >
      {!reopened && (
        <Text variant="note" tone="quiet" aria-live="polite">
          {format.parts(t('today.start'), t('today.step', { step: ASKED.indexOf(question) + 1, steps: ASKED.length }))}
        </Text>
      )}
      {question === 'village' ? (
        <VillageChooser ownOnly value={answers.village} onPick={answer} />
      ) : (
        <OptionList key={question} options={options[question]} selected={[answers[question]]} onPick={answer} />
      )}
      {isAddingTeacher && (
        <NewTeacherSheet
          start={{ role: question, specialtyIds: [answers.specialty] }}
          onPick={answer}
          onClose={() => setAddingTeacher(false)}
        />
      )}
    </Sheet>
  );
};

export default StartSession;
