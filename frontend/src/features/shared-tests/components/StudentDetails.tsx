import { Fragment, type ReactElement } from 'react';

import { Text } from '../../../components/ui';

const NO_BREAK_SPACE = '\u00A0';

interface StudentDetailsProps {
  summary: string;
  remarks: readonly string[];
}

/** The line under a student's name. It wraps between `remarks`, never inside one. */
export function StudentDetails({ summary, remarks }: StudentDetailsProps): ReactElement {
  return (
    <Text variant="caption" color="secondaryText">
      {summary}
      {remarks.map(remark => (
        <Fragment key={remark}>
          {' · '}
          <Text variant="caption" color="warning">
            {remark.replaceAll(' ', NO_BREAK_SPACE)}
          </Text>
        </Fragment>
      ))}
    </Text>
  );
}
