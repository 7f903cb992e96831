import { day } from '../../dev/records.js';
import { choose, input, pickFrom, select } from './controls.js';

export const fillPerson = async (page, name, gender, birth) => {
  await input(page, 'Full name').fill(name);
  await choose(page, gender);
  await input(page, 'Birth year or date').pressSequentially(birth);
};

/** Picks the village and specialty of `make.basics()`. */
export const fillBasics = async (page) => {
  await pickFrom(page, 'Village', 'Breun');
  await select(page, 'Main specialty', 'Net mending');
};

export const typedDay = (offset) => day(offset).split('-').reverse().join('/');
