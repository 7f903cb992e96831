import { notify, useLanguage } from '../ui';

export const announceSent = (isQueued) =>
  notify.success(useLanguage.getState().t(isQueued ? 'review.queued' : 'review.sent'));
