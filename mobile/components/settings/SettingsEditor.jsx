import { useRead } from '../../hooks/useRead';
import { ScreenGate } from '../ui';

// Reads what a form starts from and hands it over as `saved`. Until then it holds the screen's place.
const SettingsEditor = ({ as: SettingsForm, route, params, ...screen }) => (
  <ScreenGate staysOpen frame={{ width: 'form', ...screen }} queries={{ saved: useRead(route, params) }}>
    {({ saved }) => <SettingsForm saved={saved} {...screen} />}
  </ScreenGate>
);

export default SettingsEditor;
