import type { Lang } from '@dry-run/engine';
import type { ReactElement, ReactNode } from 'react';
import { StyleSheet, type LayoutChangeEvent } from 'react-native';

import { RADIUS } from '../../../../constants/layout';
import { AutoScrollView } from '../../../components/AutoScrollView';
import { Column } from '../../../components/ui';
import { usePlayback } from '../hooks/usePlayback';
import { CallStackCard } from './CallStackCard';
import { OutputCard } from './OutputCard';
import { VariablesCard } from './VariablesCard';

function CallStackSection(): ReactNode {
  const frames = usePlayback(state => state.step.callStack);
  return frames.length > 0 && <CallStackCard frames={frames} />;
}

function OutputSection(): ReactNode {
  const hasOutput = usePlayback(state => state.run.steps.at(-1)?.output !== '');
  const output = usePlayback(state => state.step.output);
  const previousOutput = usePlayback(state => state.run.steps[state.stepIndex - 1]?.output ?? '');
  return hasOutput && <OutputCard output={output} previousOutput={previousOutput} />;
}

interface ProgramStateProps {
  lang: Lang;
  /** Undefined until the content has been measured. */
  reservedHeight: number | undefined;
  onContentLayout: (event: LayoutChangeEvent) => void;
}

/** The variables, the call stack and the output after the current step. */
export function ProgramState({
  lang,
  reservedHeight,
  onContentLayout,
}: ProgramStateProps): ReactElement {
  return (
    <AutoScrollView cueColor="background" style={[styles.pane, { height: reservedHeight }]}>
      <Column gap="sm" onLayout={onContentLayout}>
        <VariablesCard lang={lang} />
        <CallStackSection />
        <OutputSection />
      </Column>
    </AutoScrollView>
  );
}

const styles = StyleSheet.create({
  pane: { overflow: 'hidden', borderRadius: RADIUS.card },
});
