import { View } from 'react-native';
import { useDispatch } from 'react-redux';

import { refreshAllData } from '../../actions/sync';
import { getErrorMessage } from '../../api/errors';
import { ErrorState } from '../../components/ErrorState';
import { SkeletonList } from '../../components/SkeletonList';

import { styles } from './styles';

/** Replaces the rows while the first page of `query` is loading or has failed. */
export function FirstPageState({ query }) {
  const dispatch = useDispatch();

  if (query.isError) {
    return (
      <ErrorState
        message={getErrorMessage(query.error)}
        onRetry={() => dispatch(refreshAllData())}
      />
    );
  }
  return (
    <View style={styles.skeleton}>
      <SkeletonList count={5} />
    </View>
  );
}
