import { notify } from '../../stores/dialogStore';
import { useLanguage } from '../../stores/languageStore';

/** Says where a `save` went: to the server, to the queue, or under Needs review. Gives false for the last. */
export const announceSaved = async (saving) => {
  try {
    const { queued } = await saving;
    notify.success(useLanguage.getState().t(queued ? 'forms.savedOnDevice' : 'shell.saved'));
    return true;
  } catch (error) {
    if (!error.held) throw error;
    notify.failure(error);
    return false;
  }
};
