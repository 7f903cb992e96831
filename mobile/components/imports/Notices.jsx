import { Card, Text, useLanguage } from '../ui';

// What was assumed or left aside in reading the file.
const Notices = ({ notices }) => {
  const { t } = useLanguage();
  if (notices.length === 0) return null;

  return (
    <Card title={t('imports.goodToKnow')}>
      {notices.map(({ code, message }) => (
        <Text key={code} variant="note">
          {message}
        </Text>
      ))}
    </Card>
  );
};

export default Notices;
