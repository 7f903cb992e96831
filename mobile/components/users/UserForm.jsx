import { userSchema } from '../../../common/rules/accounts.js';
import { useSession } from '../../stores/sessionStore';
import { useEditor } from '../forms/useEditor';
import FormScreen from '../settings/FormScreen';
import { confirm, FormField, Row, Text, useLanguage } from '../ui';
import AccessFields, { askingWhere } from './AccessFields';
import { updateUser } from './updateUser';
import UserActions from './UserActions';
import UserStatus from './UserStatus';

const schema = userSchema.omit(['active']);

// One user's name, role and places, above what else can be done to someone else's account.
const UserForm = ({ saved: user, back }) => {
  const { t } = useLanguage();
  const isSelf = useSession((session) => session.user?.id) === user.id;
  const editor = useEditor({ draft: `user:${user.email}`, table: 'users', record: user, ...askingWhere(schema) });
  const { control } = editor.form;

  const save = async ({ values, changes }) => {
    const isSteppingDown = isSelf && values.role !== 'admin';
    const question = { title: t('users.stepDownTitle'), message: t('users.stepDownMessage'), danger: true };
    if (isSteppingDown && !(await confirm(question))) return false;
    // On the newest version, since the actions below the form change the account too.
    return updateUser(user, changes);
  };

  return (
    <FormScreen
      title={user.name}
      back={back}
      editor={editor}
      onSave={save}
      below={(close) => !isSelf && <UserActions user={user} onDeleted={close} />}
    >
      <Row spread>
        <Text selectable tone="quiet">
          {user.email}
        </Text>
        <UserStatus user={user} />
      </Row>
      <FormField control={control} name="name" label={t('field.name')} autoCapitalize="words" autoComplete="off" />
      <AccessFields form={editor.form} />
    </FormScreen>
  );
};

export default UserForm;
