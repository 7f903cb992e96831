import { router } from 'expo-router';
import { ActionRow, Rows, useLanguage } from '../ui';

// One of the groups in linkGroups.js.
const LinkGroup = ({ title, links }) => {
  const { t } = useLanguage();
  return (
    <Rows title={t(title)}>
      {links.map(({ path, label, icon }) => (
        <ActionRow key={path} icon={icon} title={t(label)} onPress={() => router.push(path)} />
      ))}
    </Rows>
  );
};

export default LinkGroup;
