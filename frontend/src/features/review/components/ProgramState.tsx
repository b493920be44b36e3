import type { Lang } from '@dry-run/engine';
import type { ReactElement } from 'react';
import { StyleSheet, type LayoutChangeEvent } from 'react-native';

import { RADIUS } from '../../../../constants/layout';
import { AutoScrollView } from '../../../components/AutoScrollView';
import { Column } from '../../../components/ui';
import type { Playback } from '../hooks/usePlayback';
import { CallStackCard } from './CallStackCard';
import { OutputCard } from './OutputCard';
import { VariablesCard } from './VariablesCard';

interface ProgramStateProps {
  playback: Playback;
  lang: Lang;
  /** Undefined until the content has been measured. */
  reservedHeight: number | undefined;
  onContentLayout: (event: LayoutChangeEvent) => void;
}

/** The variables, the call stack and the output after the current step. */
export function ProgramState({
  playback: { run, step, stepIndex },
  lang,
  reservedHeight,
  onContentLayout,
}: ProgramStateProps): ReactElement {
  const hasOutput = run.steps.at(-1)?.output !== '';
  return (
    <AutoScrollView cueColor="background" style={[styles.pane, { height: reservedHeight }]}>
      <Column gap="sm" onLayout={onContentLayout}>
        <VariablesCard run={run} step={step} lang={lang} />
        {step.callStack.length > 0 && <CallStackCard frames={step.callStack} />}
        {hasOutput && (
          <OutputCard
            output={step.output}
            previousOutput={run.steps[stepIndex - 1]?.output ?? ''}
          />
        )}
      </Column>
    </AutoScrollView>
  );
}

const styles = StyleSheet.create({
  pane: { overflow: 'hidden', borderRadius: RADIUS.card },
});
