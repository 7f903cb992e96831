import { View } from 'react-native';
import { ROLES } from '../../../common/rules/permissions.js';
import { Field, OptionRow, useLanguage } from '../ui';

// A role, with what each one may do.
const RoleField = ({ value, onChange, error }) => {
  const { t } = useLanguage();
  return (
    <Field label={t('field.role')} error={error}>
      <View role="radiogroup" aria-label={t('field.role')}>
        {ROLES.map((role) => (
          <OptionRow
            key={role}
            label={t(`role.${role}`)}
            note={t(`users.roleHint.${role}`)}
            checked={role === value}
            onPress={() => onChange(role)}
          />
        ))}
      </View>
    </Field>
  );
};

export default RoleField;
