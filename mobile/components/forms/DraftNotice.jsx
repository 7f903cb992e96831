import { Notice, useLanguage } from '../ui';

// Says that what is on screen was typed earlier and not saved.
const DraftNotice = ({ onStartOver, style }) => {
  const { t } = useLanguage();
  const action = { label: t('forms.startOver'), onPress: onStartOver };
  return <Notice message={t('forms.draftRestored')} action={action} style={style} />;
};

export default DraftNotice;
