import { LIST_OF_FIELD } from '../../../../common/rules/imports.js';
import { LEVELS } from '../../../../common/rules/reference.js';
import { uniqueKey } from '../../../../common/rules/text.js';
import { readGender } from './genders.js';
import { itemMaker } from './newItems.js';

/**
 * Reads the cells that name one of a set of values, with the user's `matches` and `defaults`.
 * `unknown()` gives each value that the register could not settle, once for all its rows, and
 * `newItems()` the items of the lists that the matches ask to create.
 */
export const choiceReader = (lists, { matches, defaults }) => {
  const keyOf = (field, value) => `${field} ${uniqueKey(value)}`;
  const matched = new Map(matches.map((match) => [keyOf(match.field, match.value), match]));
  const maker = itemMaker(lists);
  const [unknown, seen] = [new Map(), new Map()];

  const settle = (field, value, reading, describeNew) => {
    if (!reading.code) return reading;
    const key = keyOf(field, value);
    const match = matched.get(key);
    if (!unknown.has(key))
      unknown.set(key, { ...reading, field, value, to: match?.to ?? null, create: false, count: 0 });
    const tally = unknown.get(key);
    tally.creates ??= describeNew?.(match?.parentId);
    if (match?.create && tally.creates) Object.assign(tally, { create: true, to: maker.make(tally.creates) });
    return { ...(tally.to ? { value: tally.to } : reading), tally };
  };

  const choose = (field, value, read, describeNew, scope = '') => {
    if (!value) return { value: defaults[field] ?? null };
    const key = `${field} ${scope} ${value}`;
    if (!seen.has(key)) seen.set(key, settle(field, value, read(value), describeNew));
    const reading = seen.get(key);
    if (reading.tally) reading.tally.count += 1;
    return reading;
  };

  const read = (texts) => {
    const path = LEVELS.map((level) => texts[level]);
    const fullPlace = texts.village && path.filter(Boolean).reverse().join(', ');
    const villageId = choose(
      'village',
      fullPlace,
      () => lists.place(path),
      (parentId) => maker.describeVillage(path, parentId),
    );
    const readings = { gender: choose('gender', texts.gender, readGender), villageId };
    for (const [field, list] of Object.entries(LIST_OF_FIELD)) {
      const home = list === 'cooperatives' ? villageId.value : undefined;
      readings[`${field}Id`] = choose(
        field,
        texts[field],
        (name) => (list === 'cooperatives' ? lists.cooperative(name, home) : lists.specialty(name)),
        (parentId) => maker.describeItem(list, texts[field], parentId ?? home),
        home,
      );
    }
    return readings;
  };

  /** The texts that say by themselves what a match or a default said for this row. */
  const inWords = ({ gender, villageId, ...items }, texts) => {
    const wasDecided = (field, { value, tally }) => value && (!texts[field] || tally) && !tally?.create;
    const words = wasDecided('gender', gender) ? { gender: lists.genderName(gender.value) } : {};
    if (wasDecided('village', villageId))
      lists.pathNames(villageId.value).forEach((name, depth) => (words[LEVELS[depth]] = name));
    for (const field in LIST_OF_FIELD)
      if (wasDecided(field, items[`${field}Id`])) words[field] = lists.nameOf(items[`${field}Id`].value);
    return words;
  };

  /** A village in one cell, alone or followed by the places above it: "Médina, Boghé". */
  const readPlace = (text) => {
    if (!text) return { value: null };
    const pathOf = (names) => LEVELS.map((_, depth) => names[LEVELS.length - 1 - depth]);
    const path = pathOf(text.split(/ ?[,،] ?/));
    const find = () => [lists.place(pathOf([text]))].find(({ value }) => value) ?? lists.place(path);
    return choose('village', text, find, (parentId) => maker.describeVillage(path, parentId), 'course');
  };

  // A project needs more than a name, so an import never creates one.
  const readProject = (text) => choose('project', text, lists.project);

  const courseInWords = ({ coursePlace: place, project }) => {
    const wasMatched = ({ value, tally }) => value && tally && !tally.create;
    return {
      ...(wasMatched(place) && { coursePlace: lists.pathNames(place.value).reverse().join(', ') }),
      ...(wasMatched(project) && { project: lists.nameOf(project.value) }),
    };
  };

  return {
    read,
    readPlace,
    readProject,
    inWords,
    courseInWords,
    unknown: () => [...unknown.values()],
    newItems: maker.items,
  };
};
