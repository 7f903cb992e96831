import { use } from 'react';
import { useDialogs } from '../../../stores/dialogStore';
import { useLanguage } from '../../../stores/languageStore';
import Button from '../buttons/Button';
import { CoverContext } from './cover';
import Panel from './Panel';
import Text from '../text/Text';
import ToastHost from './ToastHost';

// What `confirm` shows.
const Question = ({ title, message, confirmLabel, cancelLabel, danger, choices, answer, above }) => {
  const { t } = useLanguage();
  const footer = choices?.map((choice, index) => (
    <Button
      key={choice.label}
      variant={index === 0 ? 'primary' : 'outline'}
      icon={choice.icon}
      label={choice.label}
      onPress={() => answer(choice)}
    />
  )) ?? (
    <>
      <Button variant="outline" label={cancelLabel ?? t('actions.cancel')} onPress={() => answer(false)} />
      <Button
        variant={danger ? 'danger' : 'primary'}
        label={confirmLabel ?? t('actions.confirm')}
        onPress={() => answer(true)}
      />
    </>
  );

  return (
    <Panel title={title} footer={footer} above={above} onClose={() => answer(false)}>
      {Boolean(message) && <Text tone="quiet">{message}</Text>}
    </Panel>
  );
};

// The question, the toast and the lock. The shell and each sheet have one, and only the highest draws: a modal hides
// what is below it.
const Overlays = ({ sheetId }) => {
  const { sheets, question } = useDialogs();
  const Cover = use(CoverContext);
  if (sheets.at(-1) !== sheetId) return null;
  const cover = Cover && <Cover />;

  return (
    <>
      {!cover && <ToastHost isInSheet={Boolean(sheetId)} />}
      {question ? <Question {...question} above={cover} /> : cover}
    </>
  );
};

export default Overlays;
