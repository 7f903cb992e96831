import { downloadBy } from './files.js';
import { expect } from './fixtures.js';

const MOST_TAB_STOPS = 80;

// Runs in the page.
const keyTowards = (target) => {
  if (target === document.activeElement) return null;
  const isAhead = document.activeElement.compareDocumentPosition(target) & Node.DOCUMENT_POSITION_FOLLOWING;
  return isAhead ? 'Tab' : 'Shift+Tab';
};

const tabTo = async (control) => {
  await expect(control).toBeEnabled();
  const target = await control.elementHandle();
  for (let stops = 0; stops < MOST_TAB_STOPS; stops++) {
    const key = await target.evaluate(keyTowards);
    if (!key) return control.page().keyboard;
    await control.page().keyboard.press(key);
  }
  throw new Error(`The keyboard cannot reach ${control}`);
};

export const BY_POINTER = {
  activate: (control) => control.click(),
  write: (control, text) => control.fill(text),
  select: (control, label) => control.selectOption({ label }),
};

export const BY_KEYBOARD = {
  activate: async (control) => (await tabTo(control)).press('Enter'),
  write: async (control, text) => (await tabTo(control)).insertText(text),
  select: async (control, label) => (await tabTo(control)).type(label.split(' ')[0]),
};

/** Hands that count their `taps`. Typing is free, but reaching an input is a tap, and a picker takes two. */
export const countingHands = () => {
  const hands = {
    taps: 0,
    async activate(control) {
      hands.taps += 1;
      await control.click();
    },
    async write(control, text) {
      if (!(await control.evaluate((input) => input === document.activeElement))) await hands.activate(control);
      await control.fill(text);
    },
    async select(control, label) {
      hands.taps += 2;
      await BY_POINTER.select(control, label);
    },
    async tapsFor(task) {
      const before = hands.taps;
      await task();
      return hands.taps - before;
    },
  };
  return hands;
};

/** Someone who uses the app with these `hands`. Controls are named by their label's key, or by a pattern. */
export const personAt = (page, t, hands) => {
  const find = (role, label, values) =>
    page.getByRole(role, { name: label instanceof RegExp ? label : t(label, values), exact: true }).last();
  const press = (label, values) => hands.activate(find('button', label, values));

  return {
    press,
    choose: (label, role = 'radio', values) => hands.activate(find(role, label, values)),
    write: (label, text) => hands.write(find('textbox', label), text),
    select: (label, option) => hands.select(find('combobox', label), option),
    open: (name) => hands.activate(find('row', name).or(find('button', name)).first()),
    confirm: async (label) => {
      await hands.activate(page.getByRole('dialog').getByRole('button', { name: t(label), exact: true }));
      await expect(page.getByRole('dialog')).toHaveCount(0);
    },
    /** Given several labels, any one will do: a save is worded by whether the server answered in time. */
    sees: (labels, values) => {
      const texts = [labels].flat().map((label) => page.getByText(t(label, values)));
      const anyText = texts.reduce((either, text) => either.or(text));
      return expect(anyText.filter({ visible: true }).first()).toBeVisible();
    },
    download: async (label) => (await downloadBy(page, () => press(label))).path(),

    // A phone shows its tabs only once the screens above them are closed.
    goTo: async (section) => {
      const sections = page.getByLabel(t('shell.sections'), { exact: true }).filter({ visible: true });
      while (!(await sections.isVisible())) {
        const address = page.url();
        await press('actions.back');
        await expect(page).not.toHaveURL(address);
      }
      const name = t(`tabs.${section}`);
      await hands.activate(sections.getByRole('tab', { name }).or(sections.getByRole('button', { name })));
      await expect(page.getByRole('heading', { level: 1 })).toHaveText(name);
    },
  };
};
