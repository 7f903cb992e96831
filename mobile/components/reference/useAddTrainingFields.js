import { send } from '../../stores/register';
import { notify, useAction, useLanguage } from '../ui';

// Gives `[add, busy]` for the one tap that fills an empty list of specialties.
const useAddTrainingFields = () => {
  const { t } = useLanguage();
  return useAction(async () => {
    await send('post', '/specialties/training-fields');
    notify.success(t('reference.trainingFieldsAdded'));
  });
};

export default useAddTrainingFields;
