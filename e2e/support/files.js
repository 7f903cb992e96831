import { readFile } from 'node:fs/promises';

/** Gives the download that `act` starts. */
export const downloadBy = async (page, act) => (await Promise.all([page.waitForEvent('download'), act()]))[0];

/** Gives the bytes of the download that a click on `control` starts. */
export const bytesFrom = async (control) =>
  readFile(await (await downloadBy(control.page(), () => control.click())).path());

/** Hands `file` to the picker that `act` opens. */
export const pickFileBy = async (page, act, file) => {
  const [chooser] = await Promise.all([page.waitForEvent('filechooser'), act()]);
  await chooser.setFiles(file);
};
