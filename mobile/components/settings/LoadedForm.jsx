import { useRead } from '../../hooks/useRead';
import { WaitingScreen } from '../ui';

// Reads what a form starts from and hands it over as `saved`. Until then it holds the screen's place.
const LoadedForm = ({ as: SettingsForm, route, params, ...screen }) => {
  const query = useRead(route, params);
  if (!query.data) return <WaitingScreen width="form" {...screen} query={query} />;
  return <SettingsForm saved={query.data} {...screen} />;
};

export default LoadedForm;
