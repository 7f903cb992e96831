import { refresh, send } from '../../stores/register';

// A name corrected on this device must reach the server before a certificate freezes it.
const postAfterUnsent = async (url) => {
  await refresh();
  return send('post', url);
};

export const issueCertificates = (courseId) => postAfterUnsent(`/courses/${courseId}/certificates`);

export const replaceCertificate = (code) => postAfterUnsent(`/certificates/${code}/replace`);

export const revokeCertificate = (code) => send('post', `/certificates/${code}/revoke`);
