import type { ReactElement } from 'react';

import { Column, Text } from '../../../components/ui';

interface StudentDetailsProps {
  summary: string;
  remarks: readonly string[];
}

/** The lines under a student's name. */
export function StudentDetails({ summary, remarks }: StudentDetailsProps): ReactElement {
  return (
    <Column>
      <Text variant="caption" color="secondaryText">
        {summary}
      </Text>
      {remarks.length > 0 && (
        <Text variant="caption" color="warning">
          {remarks.join(' · ')}
        </Text>
      )}
    </Column>
  );
}
