import type { ReactElement } from 'react';

import { Notice } from './Notice';

/** Reports a failed write to the phone's storage. `title` names what was not saved. */
export function StorageErrorNotice({ title }: { title: string }): ReactElement {
  return (
    <Notice
      tone="destructive"
      title={title}
      message="Check that your phone has free space, then try again."
    />
  );
}
