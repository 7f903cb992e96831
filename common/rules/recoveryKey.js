/** A recovery key as short lines of groups, to be read aloud or typed from paper. */
export const keyLines = (key) => {
  const [, start, rest] = key.match(/^(.*-1)(.*)$/);
  return [start, ...rest.match(/.{1,20}/g).map((line) => line.match(/.{1,4}/g).join(' '))];
};
