import type { ReactElement } from 'react';

import { IconTile, ListGroup, ListRow, SectionHeader } from '../../../components/ui';

const BENEFITS = [
  { icon: 'maximize', title: 'Take tests', subtitle: 'Join with your teacher’s code' },
  { icon: 'clipboard', title: 'Make tests', subtitle: 'Share one, and it marks itself' },
  { icon: 'refresh-cw', title: 'Keep your rating', subtitle: 'The same on all your devices' },
] as const;

export function AccountBenefits(): ReactElement {
  return (
    <>
      <SectionHeader title="With an account" />
      <ListGroup>
        {BENEFITS.map(({ icon, ...text }) => (
          <ListRow key={icon} leading={<IconTile icon={icon} />} {...text} />
        ))}
      </ListGroup>
    </>
  );
}
