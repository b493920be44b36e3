import type { Test } from '@dry-run/domain';
import type { ReactElement } from 'react';
import { StyleSheet } from 'react-native';

import { SPACING } from '../../../../constants/layout';
import { Fact, Row } from '../../../components/ui';
import { listTestFacts } from '../../participation/testFacts';

export function TestFacts({ test }: { test: Test }): ReactElement {
  return (
    <Row canWrap style={styles.facts}>
      {listTestFacts(test).map(fact => (
        <Fact key={fact.icon} {...fact} />
      ))}
    </Row>
  );
}

const styles = StyleSheet.create({
  facts: { columnGap: SPACING.md, rowGap: SPACING.sm },
});
