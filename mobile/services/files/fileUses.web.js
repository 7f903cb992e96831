const save = ({ uri, name }) => Object.assign(document.createElement('a'), { href: uri, download: name }).click();

export const FILE_USES = [{ icon: 'download-outline', label: 'actions.download', run: save }];
