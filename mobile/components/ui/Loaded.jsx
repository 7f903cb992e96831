import { StyleSheet } from 'react-native';
import { describeError, useLanguage } from '../../stores/languageStore';
import EmptyState from './EmptyState';
import Spinner from './Spinner';

// Shows a query's data through `children(data)`, and until there is some, a spinner or the error.
const Loaded = ({ query, children }) => {
  const { t } = useLanguage();
  if (query.data !== undefined) return children(query.data);
  if (!query.error) return <Spinner size="large" style={styles.spinner} />;

  const retry = { label: t('actions.retry'), variant: 'outline', loading: query.isFetching, onPress: query.refetch };
  return <EmptyState icon="alert-circle-outline" title={describeError(query.error)} action={retry} />;
};

const styles = StyleSheet.create({ spinner: { paddingVertical: 64 } });

export default Loaded;
