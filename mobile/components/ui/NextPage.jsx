import { StyleSheet } from 'react-native';
import { space } from '../../config/theme';
import Loaded from './Loaded';
import Spinner from './Spinner';

// Ends a paged list while its next page is being read, or offers to try again when that failed.
const NextPage = ({ query }) => {
  if (query.isFetchingNextPage) return <Spinner aria-hidden style={styles.spinner} />;
  return query.isFetchNextPageError && <Loaded query={{ error: query.error, refetch: query.fetchNextPage }} />;
};

const styles = StyleSheet.create({ spinner: { padding: space.lg } });

export default NextPage;
