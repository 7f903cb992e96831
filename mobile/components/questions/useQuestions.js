import { questionsAbout } from '../../../common/rules/questions.js';
import { useCan } from '../../hooks/useCan';
import { useReference } from '../../hooks/useReference';

/** The questions `about` students or visits whose answers this user may see, retired ones too. */
export const useQuestions = (about) => {
  const seesSensitive = useCan('sensitive');
  return questionsAbout(useReference().questions, about).filter(({ sensitive }) => seesSensitive || !sensitive);
};
