/** Runs in the page. Finds, from where each word is drawn, text that is broken, out of its box or in the wrong order. */
export const measureText = () => {
  const isRtl = document.dir === 'rtl';
  const [OWN, FOREIGN] = isRtl ? [/[ء-ي]/, /[a-z]/i] : [/[a-z]/i, /[ء-ي]/];
  const ADDRESS = /@|\w\/\w/;

  // Each word, with the boxes that it is drawn in, and the isolated value that it is part of, if any.
  const wordsOf = (block) => {
    const words = [];
    const walker = document.createTreeWalker(block, NodeFilter.SHOW_TEXT);
    const opened = [];
    let paragraph = 0;
    while (walker.nextNode()) {
      for (const { 0: text, index } of walker.currentNode.data.matchAll(
        /[\n\u2066-\u2069]|[\p{L}\p{M}]+|\d+([.,:/\u202f]\d+)*/gu,
      )) {
        const range = new Range();
        range.setStart(walker.currentNode, index);
        range.setEnd(walker.currentNode, index + text.length);
        const boxes = [...range.getClientRects()].filter(({ width }) => width > 0);
        if (text === '\n') paragraph += 1;
        else if (text === '\u2069') opened.pop();
        else if (/[\u2066-\u2068]/.test(text)) opened.push(range);
        else if (boxes.length > 0) words.push({ text, boxes, box: boxes[0], paragraph, value: opened[0] });
      }
    }
    return words;
  };

  const isOneLine = (a, b) => Math.abs(a.top - b.top) < a.height / 2;

  const isBroken = (block, words) =>
    !ADDRESS.test(block.textContent) && words.some(({ boxes, box }) => !isOneLine(box, boxes.at(-1)));

  const leaves = (node, words) => {
    const { backgroundColor, overflowX, textOverflow } = getComputedStyle(node);
    if (node === document.body || overflowX === 'auto' || textOverflow === 'ellipsis') return false;
    const { left, right } = node.getBoundingClientRect();
    const isFrame = backgroundColor !== 'rgba(0, 0, 0, 0)' || overflowX === 'hidden' || node.role === 'cell';
    const isOutside = ({ box }) => box.left < left - 1 || box.right > right + 1;
    return (isFrame && words.some(isOutside)) || leaves(node.parentElement, words);
  };

  // Words follow the page's direction, but for those of one isolated value or of one run of the other script.
  const isTorn = ({ textContent }, words) =>
    words.slice(1).some((word, index) => {
      const before = words[index];
      if (!OWN.test(textContent.split('\n')[word.paragraph])) return false;
      if (!isOneLine(before.box, word.box) || (word.value && word.value === before.value)) return false;
      const [first, second] = [before, word].map(({ text, value }) => !value && FOREIGN.test(text));
      if (first && second && !textContent.includes(`${before.text} · ${word.text}`)) return false;
      const isPhone = index > 0 && [words[index - 1], before, word].every(({ text }) => /^\d+$/.test(text));
      const goesLeft = isRtl && !(isPhone && textContent.includes(`${before.text} ${word.text}`));
      return word.box.left < before.box.left !== goesLeft;
    });

  const CHECKS = { 'Broken across lines': isBroken, 'Leaves its box': leaves, 'Out of reading order': isTorn };

  return [...document.querySelectorAll('[dir=auto]')]
    .filter((block) => block.checkVisibility({ visibilityProperty: true }))
    .flatMap((block) => {
      const words = wordsOf(block);
      return Object.entries(CHECKS)
        .filter(([, isFaulty]) => isFaulty(block, words))
        .map(([fault]) => `${fault}: ${block.textContent.slice(0, 80)}`);
    });
};
