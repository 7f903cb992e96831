import { compoundOf } from './parseName.js';

// Up to this many are quicker to go through than to index.
const FEW = 3;

/** The word at `at`, and its compound with the next where it is so short that the compound opens differently. */
const startsAt = ({ words }, at) =>
  words[at + 1] && words[at].isShort ? [words[at], compoundOf(words[at], words[at + 1])] : words.slice(at, at + 1);

/**
 * Holds entries that each have a parsed `name`, and gives those that may be like another name. The first word of a name
 * is always found in a like one, which keeps a town's thousands from each meeting all the others.
 */
export class NameIndex {
  few = [];
  byOpening = null;

  add(entry) {
    if (this.byOpening) this.file(entry);
    else if (this.few.push(entry) > FEW) {
      this.byOpening = new Map();
      for (const each of this.few.splice(0)) this.file(each);
    }
  }

  file(entry) {
    for (const at of entry.name.words.keys()) {
      for (const word of startsAt(entry.name, at)) {
        for (const opening of word.openings) {
          if (this.byOpening.has(opening)) this.byOpening.get(opening).push(entry);
          else this.byOpening.set(opening, [entry]);
        }
      }
    }
  }

  near(name) {
    if (!this.byOpening) return this.few;
    const found = new Set();
    for (const word of startsAt(name, 0)) {
      for (const opening of word.nearOpenings) this.byOpening.get(opening)?.forEach((entry) => found.add(entry));
    }
    return found;
  }
}
