import { useDialogs } from '../../stores/dialogStore';
import Question from './Question';
import ToastHost from './ToastHost';

// The question and the toast. The shell and each sheet have one; only the highest draws, since a modal hides what is below it.
const Overlays = ({ sheetId }) => {
  const { sheets, question } = useDialogs();
  if (sheets.at(-1) !== sheetId) return null;

  return (
    <>
      <ToastHost />
      {question && <Question {...question} />}
    </>
  );
};

export default Overlays;
