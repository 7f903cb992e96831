export const MARK_LOOKS = {
  present: { tone: 'success', icon: 'checkmark' },
  absent: { tone: 'danger', icon: 'close' },
  excused: { tone: 'warning', icon: 'time-outline' },
};

/** A mark's word, as it is said of that student. */
export const markWord = (t, { gender }, mark) =>
  t(gender === 'female' ? `attendance.feminineMark.${mark}` : `mark.${mark}`);
