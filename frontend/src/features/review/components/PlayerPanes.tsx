import type { GeneratedTask } from '@dry-run/engine';
import type { ReactElement } from 'react';

import { MIN_TOUCH_SIZE, SPACING } from '../../../../constants/layout';
import { Column, useIsShortWindow } from '../../../components/ui';
import { MIN_FONT_SIZE, usePreference } from '../../preferences/preferencesStore';
import { CodeListing, type CodeListingProps } from '../../task/components/CodeListing';
import { usePeakHeight } from '../hooks/usePeakHeight';
import { usePlayback } from '../hooks/usePlayback';
import { ProgramState } from './ProgramState';
import { TraceTable } from './TraceTable';
import { ViewSwitch, type ViewSwitchProps } from './ViewSwitch';

const MIN_LISTING_FRACTION = 0.34;
const TABLE_FRACTION = 0.55;
const DENSE_FONT_SIZE_REDUCTION = 2;

function CurrentLineListing(props: CodeListingProps): ReactElement {
  const lines = usePlayback(state => state.step.lines);
  return <CodeListing {...props} highlightedLines={lines} />;
}

interface PlayerPanesProps extends ViewSwitchProps {
  task: GeneratedTask;
  maxHeight: number;
}

/**
 * Fits the listing and the program's state into `maxHeight`. The listing gives up height first,
 * down to MIN_LISTING_FRACTION; after that the state scrolls too.
 */
export function PlayerPanes({ task, maxHeight, ...switchProps }: PlayerPanesProps): ReactElement {
  const isShortWindow = useIsShortWindow();
  const isTableShown = switchProps.view === 'table';
  const fontSizeReduction = isShortWindow ? DENSE_FONT_SIZE_REDUCTION : 0;
  const fontSize = Math.max(usePreference('fontSize') - fontSizeReduction, MIN_FONT_SIZE);
  const [stateHeight, recordStateLayout] = usePeakHeight();
  const switchHeight = isShortWindow ? 0 : MIN_TOUCH_SIZE + SPACING.sm;
  const sharedHeight = maxHeight - switchHeight - SPACING.sm;
  const lowerPaneHeight = isTableShown ? TABLE_FRACTION * sharedHeight : (stateHeight ?? 0);
  return (
    <Column gap="sm" style={{ maxHeight }}>
      <CurrentLineListing
        code={task.code}
        lang={task.lang}
        fontSize={fontSize}
        runnableSource={task.runnableSource}
        maxHeight={Math.max(sharedHeight - lowerPaneHeight, MIN_LISTING_FRACTION * sharedHeight)}
      />
      {!isShortWindow && <ViewSwitch {...switchProps} />}
      {isTableShown ? (
        <TraceTable />
      ) : (
        <ProgramState
          lang={task.lang}
          reservedHeight={stateHeight}
          onContentLayout={recordStateLayout}
        />
      )}
    </Column>
  );
}
