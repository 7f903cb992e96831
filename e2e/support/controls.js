/** Screens stay in the page behind the current one, so text is looked for only where it shows. */
export const shown = (page, text) => page.getByText(text, { exact: true }).filter({ visible: true });

export const button = (page, name) => page.getByRole('button', { name, exact: true });

/** The last of that name, since a dialog's button comes after the one that opened it. */
export const press = (page, name) => button(page, name).last().click();

export const input = (page, name) => page.getByRole('textbox', { name });

export const choose = (page, name) => page.getByRole('radio', { name: new RegExp(`^${name}`) }).click();

export const select = (page, name, label) => page.getByRole('combobox', { name }).selectOption({ label });

export const pickFrom = async (page, pill, option) => {
  await button(page, pill).and(page.locator('[aria-haspopup]')).click();
  await choose(page, option);
};

/** The first cell of each row of a table. */
export const listedNames = (page) => page.getByRole('rowgroup').getByRole('row').locator('> :first-child');
