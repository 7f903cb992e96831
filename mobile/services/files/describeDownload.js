export const describeDownload = ({ headers }) => ({
  name: decodeURIComponent(headers['sanara-file-name']),
  mimeType: headers['content-type'],
});
