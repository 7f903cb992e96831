const LEFT_TO_RIGHT_MARK = '\u200E';

// The mark keeps the sign in front of its number on an Arabic line.
export const gainText = (gain, format) => LEFT_TO_RIGHT_MARK + (gain > 0 ? '+' : '') + format.score(gain);
