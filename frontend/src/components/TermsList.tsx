import type { ReactElement } from 'react';
import { StyleSheet } from 'react-native';

import { SPACING } from '../../constants/layout';
import { IconTile, ListGroup, ListRow, Text } from './ui';

const TERMS = [
  {
    icon: 'users',
    title: 'Use tasks alone or with students',
    detail:
      'You may use task texts by yourself or in a group with students only if you give a direct link to the official install page of Dry Run.',
  },
  {
    icon: 'slash',
    title: 'Do not post them online',
    detail: 'Publishing tasks on the internet or on educational sites is forbidden.',
  },
  {
    icon: 'briefcase',
    title: 'Ask before commercial use',
    detail: 'Commercial use of tests needs the author’s consent.',
  },
] as const;

/** The usage conditions, as shown in Settings and before a teacher's first test. */
export function TermsList(): ReactElement {
  return (
    <ListGroup>
      {TERMS.map(({ icon, title, detail }) => (
        <ListRow
          key={title}
          leading={<IconTile icon={icon} />}
          title={title}
          subtitle={
            <Text variant="small" color="secondaryText">
              {detail}
            </Text>
          }
          style={styles.row}
        />
      ))}
    </ListGroup>
  );
}

const styles = StyleSheet.create({
  row: { alignItems: 'flex-start', paddingVertical: SPACING.md },
});
