import { useRead } from '../../hooks/useRead';
import { ScreenLoader } from '../ui';

// Reads what a form starts from and hands it over as `saved`. Until then it holds the screen's place.
const LoadedForm = ({ as: SettingsForm, route, params, ...screen }) => (
  <ScreenLoader staysOpen frame={{ width: 'form', ...screen }} queries={{ saved: useRead(route, params) }}>
    {({ saved }) => <SettingsForm saved={saved} {...screen} />}
  </ScreenLoader>
);

export default LoadedForm;
