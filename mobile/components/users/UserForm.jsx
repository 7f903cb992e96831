import { yupResolver } from '@hookform/resolvers/yup';
import { useForm } from 'react-hook-form';
import { userSchema } from '../../../common/rules/accounts.js';
import { useSession } from '../../stores/sessionStore';
import FormScreen from '../settings/FormScreen';
import { confirm, FormField, Row, Text, useLanguage } from '../ui';
import RoleField from './RoleField';
import { updateUser } from './updateUser';
import UserActions from './UserActions';
import UserStatus from './UserStatus';

const resolver = yupResolver(userSchema.omit(['active']));

// One user's name and role, above what else can be done to someone else's account.
const UserForm = ({ saved: user, back }) => {
  const { t } = useLanguage();
  const isSelf = useSession((session) => session.user?.id) === user.id;
  // The fields that are left alone follow the server, so that saving never undoes another administrator's change.
  const form = useForm({
    resolver,
    values: { name: user.name, role: user.role },
    resetOptions: { keepDirtyValues: true },
  });

  const save = async (values) => {
    const isSteppingDown = isSelf && values.role !== 'admin';
    const question = { title: t('users.stepDownTitle'), message: t('users.stepDownMessage'), danger: true };
    if (isSteppingDown && !(await confirm(question))) return false;
    return updateUser(user, values);
  };

  return (
    <FormScreen
      title={user.name}
      back={back}
      form={form}
      onSave={save}
      below={(close) => !isSelf && <UserActions user={user} onDeleted={close} />}
    >
      <Row spread>
        <Text selectable tone="quiet">
          {user.email}
        </Text>
        <UserStatus user={user} />
      </Row>
      <FormField control={form.control} name="name" label={t('field.name')} autoCapitalize="words" autoComplete="off" />
      <FormField as={RoleField} control={form.control} name="role" />
    </FormScreen>
  );
};

export default UserForm;
