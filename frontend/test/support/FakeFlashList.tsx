import { DAY_MS } from '@dry-run/domain';
import { FlatList } from 'react-native';

/** FlatList's batched update would set state from a timer, outside `act`, so it is postponed. */
export function FakeFlashList(props) {
  return <FlatList {...props} updateCellsBatchingPeriod={DAY_MS} />;
}
