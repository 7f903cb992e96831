import { ActionRow, IconButton, Rows, useLanguage } from '../ui';
import { choosing } from './decisions';

// A choice for a whole group can move its rows elsewhere, so it is taken back from here.
const GroupChoices = ({ flow: { options, adjust } }) => {
  const { t } = useLanguage();
  const choices = options.choices.filter(({ reason }) => reason);
  if (choices.length === 0) return null;

  return (
    <Rows title={t('imports.choice.made')}>
      {choices.map(({ reason, title, action }) => (
        <ActionRow
          key={reason}
          title={title}
          note={t(`imports.choice.${action}`)}
          controls={
            <IconButton
              icon="arrow-undo-outline"
              label={t('imports.choice.forget')}
              onPress={() => adjust(choosing(options, { reason }))}
            />
          }
        />
      ))}
    </Rows>
  );
};

export default GroupChoices;
