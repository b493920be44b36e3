import type { Test } from '@dry-run/domain';
import type { ReactElement } from 'react';
import { StyleSheet } from 'react-native';

import { SPACING } from '../../../../constants/layout';
import { Fact, Row } from '../../../components/ui';
import { formatCount } from '../../../formatting/formatCount';
import { formatLanguages } from '../../../formatting/formatLanguages';
import { formatTimeLimit } from '../testText';

export function TestFacts({ test }: { test: Test }): ReactElement {
  return (
    <Row canWrap style={styles.facts}>
      <Fact icon="list" label={formatCount(test.count, 'task')} />
      <Fact icon="clock" label={formatTimeLimit(test.timeLimitMin)} />
      <Fact icon="code" label={formatLanguages(test.langs)} />
    </Row>
  );
}

const styles = StyleSheet.create({
  facts: { columnGap: SPACING.md, rowGap: SPACING.xs },
});
