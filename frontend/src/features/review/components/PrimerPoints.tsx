import type { Primer } from '@dry-run/engine';
import type { ReactElement } from 'react';

import { Card, Column, IconTile, InlineCodeText, Row, Text } from '../../../components/ui';

export function PrimerPoints({ points }: Pick<Primer, 'points'>): ReactElement {
  return (
    <Card>
      <Column gap="lg">
        {points.map(({ title, text }, index) => (
          <Column key={title} gap="xs">
            <Row gap="sm">
              <IconTile text={String(index + 1)} size={26} isRound />
              <Column isFlexible>
                <Text role="heading" variant="heading">
                  {title}
                </Text>
              </Column>
            </Row>
            <InlineCodeText variant="small">{text}</InlineCodeText>
          </Column>
        ))}
      </Column>
    </Card>
  );
}
