import { StyleSheet, View } from 'react-native';
import { useIsLate } from '../../../hooks/useIsLate';
import { describeError, useLanguage } from '../../../stores/languageStore';
import EmptyState from './EmptyState';
import Spinner from './Spinner';

const Wait = ({ isLate }) => (
  <View aria-busy>{(useIsLate() || isLate) && <Spinner size="large" style={styles.spinner} />}</View>
);

// Shows a query's data through `children(data)`, and until there is some, the error or in time a spinner.
const Loaded = ({ query, isLate, children }) => {
  const { t } = useLanguage();
  if (query.data !== undefined) return children(query.data);
  if (!query.error) return <Wait isLate={isLate} />;
  if (query.error.status === 403) return <EmptyState icon="lock-closed-outline" title={describeError(query.error)} />;

  const retry = { label: t('actions.retry'), variant: 'outline', loading: query.isFetching, onPress: query.refetch };
  return <EmptyState icon="alert-circle-outline" title={describeError(query.error)} action={retry} />;
};

const styles = StyleSheet.create({ spinner: { paddingVertical: 64 } });

export default Loaded;
