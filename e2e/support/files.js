/** Gives the download that `act` starts. */
export const downloadBy = async (page, act) => (await Promise.all([page.waitForEvent('download'), act()]))[0];

/** Hands `file` to the picker that `act` opens. */
export const pickFileBy = async (page, act, file) => {
  const [chooser] = await Promise.all([page.waitForEvent('filechooser'), act()]);
  await chooser.setFiles(file);
};
