import { fireEventAsync, renderAsync, screen } from '@testing-library/react-native';
import { Text } from 'react-native';

import { AutoScrollView } from '../src/components/AutoScrollView';
import { OverflowCue } from '../src/components/OverflowCue';
import { Icon } from '../src/components/ui';

const VIEWPORT_WIDTH = 300;

it.each([
  ['shows the cue while more content follows', 400, 0, 1],
  ['hides the cue at the end of the content', 400, 100, 0],
  ['hides the cue when the content fits', VIEWPORT_WIDTH, 0, 0],
])('%s', async (_title, contentWidth, offset, expectedCueCount) => {
  await renderAsync(
    <AutoScrollView horizontal cueColor="listing">
      <Text>Content</Text>
    </AutoScrollView>
  );
  const content = screen.getByText('Content');

  await fireEventAsync(content, 'layout', { nativeEvent: { layout: { width: VIEWPORT_WIDTH } } });
  await fireEventAsync(content, 'contentSizeChange', contentWidth, 0);
  await fireEventAsync.scroll(content, { nativeEvent: { contentOffset: { x: offset } } });

  expect(screen.UNSAFE_queryAllByType(OverflowCue)).toHaveLength(expectedCueCount);
});

it('repeats the chevron down the edge of tall content', async () => {
  await renderAsync(<OverflowCue axis="x" color="listing" />);

  await fireEventAsync(screen.root, 'layout', { nativeEvent: { layout: { height: 480 } } });

  expect(screen.UNSAFE_getAllByType(Icon)).toHaveLength(3);
});
