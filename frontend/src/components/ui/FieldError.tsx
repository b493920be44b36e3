import type { ReactElement } from 'react';

import { Column, Row } from './Flex';
import { LineIcon } from './LineIcon';
import { Text } from './Text';
import { useAnnouncement } from './useAnnouncement';

export function FieldError({ message }: { message: string }): ReactElement {
  useAnnouncement(message);
  return (
    <Row gap="xs">
      <LineIcon name="alert-circle" size={14} color="destructive" textVariant="caption" />
      <Column isFlexible>
        <Text role="alert" variant="caption" color="destructive">
          {message}
        </Text>
      </Column>
    </Row>
  );
}
