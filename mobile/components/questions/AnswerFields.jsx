import { useController } from 'react-hook-form';
import AnswerInputs from './AnswerInputs';

// Ties AnswerInputs to a form's input `answers`.
const AnswerFields = ({ control, about }) => {
  const { field, fieldState, formState } = useController({ control, name: 'answers' });
  // An answer that is given and taken back leaves the form unchanged.
  const matters = ([id, value]) => value !== null || id in formState.defaultValues.answers;

  return (
    <AnswerInputs
      about={about}
      value={field.value}
      faultOf={(id) => fieldState.error?.[id]?.message}
      onChange={(answers) => field.onChange(Object.fromEntries(Object.entries(answers).filter(matters)))}
    />
  );
};

export default AnswerFields;
