import { FILE_USES } from '../services/files/fileUses';
import { confirm, notify } from './dialogStore';
import { describeError, useLanguage } from './languageStore';

const HAS_CHOICE = FILE_USES.length > 1;

/** The `icon`, and the key of the `label`, for a button that calls `handOver`. */
export const HAND_OVER = HAS_CHOICE ? { icon: 'open-outline', label: 'fileUse.choose' } : FILE_USES[0];

const offer = async (file, message) => {
  const { t } = useLanguage.getState();
  const choices = FILE_USES.map((use) => ({ ...use, label: t(use.label) }));
  const chosen = await confirm({ title: t('fileUse.ready'), message, choices });
  try {
    if (chosen && (await chosen.run(file)) && chosen.done) notify.success(t(chosen.done));
  } catch (error) {
    // The file may have taken minutes to come, so another way is offered without fetching it again.
    await offer(file, describeError(error));
  }
};

/** Gives a fetched file to the user, asking how when the device has several ways. */
export const handOver = (file) => (HAS_CHOICE ? offer(file, file.name) : FILE_USES[0].run(file));
