import { create } from 'zustand';
import { describeError } from './languageStore';

/** What floats above the screen: the ids of the open sheets from lowest to highest, a question and a toast. */
export const useDialogs = create(() => ({ sheets: [], question: null, toast: null }));

/** Gives the function that takes the sheet off the pile again. */
export const pileSheet = (id) => {
  useDialogs.setState(({ sheets }) => ({ sheets: [...sheets, id] }));
  return () => useDialogs.setState(({ sheets }) => ({ sheets: sheets.filter((other) => other !== id) }));
};

/**
 * Asks `{ title, message, confirmLabel, cancelLabel, danger }` and resolves to whether the user agreed.
 * Given `choices` of `{ label, icon }`, it resolves to the chosen one, or to false.
 */
export const confirm = (wording) =>
  new Promise((resolve) => {
    useDialogs.getState().question?.answer(false);
    const answer = (agreed) => {
      useDialogs.setState({ question: null });
      resolve(agreed);
    };
    useDialogs.setState({ question: { ...wording, answer } });
  });

export const clearToast = () => useDialogs.setState({ toast: null });

const toastOf = (tone) => (text) => useDialogs.setState({ toast: { tone, text } });

export const notify = {
  success: toastOf('success'),
  info: toastOf('info'),
  warning: toastOf('warning'),
  error: toastOf('danger'),
  failure: (error) => notify.error(describeError(error)),
};
