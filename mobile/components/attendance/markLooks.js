export const MARK_LOOKS = {
  present: { tone: 'success', icon: 'checkmark' },
  absent: { tone: 'danger', icon: 'close' },
  excused: { tone: 'warning', icon: 'time-outline' },
};
