import { useRead } from '../../hooks/useRead';
import { Loaded, Screen } from '../ui';

// Reads what a form starts from and hands it over as `saved`. Until then it holds the screen's place.
const LoadedForm = ({ as: SettingsForm, route, params, ...screen }) => {
  const query = useRead(route, params);
  if (query.data) return <SettingsForm saved={query.data} {...screen} />;

  return (
    <Screen width="form" {...screen}>
      <Loaded query={query} />
    </Screen>
  );
};

export default LoadedForm;
