import type { ReactElement } from 'react';

import { IconTile } from '../../../components/ui';

export function StudentAvatar({ displayName }: { displayName: string }): ReactElement {
  // Destructuring yields a whole code point, where an index could yield half a surrogate pair.
  const [initial = ''] = displayName;
  return <IconTile text={initial.toUpperCase()} isRound />;
}
