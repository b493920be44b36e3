import { FlatList } from 'react-native';

const DAY_MS = 24 * 60 * 60 * 1000;

/** FlatList's batched update would set state from a timer, outside `act`, so it is postponed. */
export function FakeFlashList(props) {
  return <FlatList {...props} updateCellsBatchingPeriod={DAY_MS} />;
}
