import { LANGUAGE_NAMES, type Lang, type LineRange } from '@dry-run/engine';
import { memo, type ReactElement } from 'react';
import { StyleSheet, useWindowDimensions, View } from 'react-native';

import { MIN_TOUCH_SIZE, RADIUS, SPACING } from '../../../../constants/layout';
import { FIXED_BAR_FONT_SCALE } from '../../../../constants/typography';
import { AutoScrollView } from '../../../components/AutoScrollView';
import { OVERFLOW_CUE_WIDTH } from '../../../components/OverflowCue';
import type { ContentRange } from '../../../components/scrollOffset';
import { Column, Row, Text, useThemeColors, WindowDots } from '../../../components/ui';
import { getCodeLineHeight, getCodeWidth } from '../codeMetrics';
import { includesLine } from '../includesLine';
import { CodeLine, LineNumber } from './CodeLine';
import { CopyCodeButton } from './CopyCodeButton';

const TITLE_BAR_HEIGHT = MIN_TOUCH_SIZE;
const VERTICAL_PADDING = 10;
const CONTEXT_LINE_COUNT = 2;

interface CodeListingProps {
  code: string;
  lang: Lang;
  fontSize: number;
  /** What Copy gives. Without it, Copy is hidden. */
  runnableSource?: string;
  /** Marked, and scrolled into view whenever they change. */
  highlightedLines?: LineRange;
  /** A taller listing scrolls vertically. */
  maxHeight?: number;
}

function getVerticalRange({ first, last }: LineRange, lineHeight: number): ContentRange {
  const firstLineTop = TITLE_BAR_HEIGHT + VERTICAL_PADDING;
  return {
    start: firstLineTop + (first - 1) * lineHeight,
    end: firstLineTop + last * lineHeight,
    margin: Math.max(CONTEXT_LINE_COUNT * lineHeight, firstLineTop),
  };
}

function getHorizontalRange(
  { first, last }: LineRange,
  lines: readonly string[],
  fontSize: number
): ContentRange {
  const rangeLines = lines.slice(first - 1, last);
  const startColumn = Math.min(...rangeLines.map(line => line.search(/\S/)));
  const endColumn = Math.max(...rangeLines.map(line => line.length));
  return {
    start: getCodeWidth(startColumn, fontSize),
    end: getCodeWidth(endColumn, fontSize) + OVERFLOW_CUE_WIDTH,
    margin: 0,
  };
}

const TitleBar = memo(function TitleBar({
  lang,
  runnableSource,
}: Pick<CodeListingProps, 'lang' | 'runnableSource'>): ReactElement {
  const colors = useThemeColors();
  return (
    <Row gap="md" style={[styles.titleBar, { backgroundColor: colors.listingTitleBar }]}>
      <WindowDots />
      <Column isFlexible>
        <Text variant="label" maxFontSizeMultiplier={FIXED_BAR_FONT_SCALE}>
          {LANGUAGE_NAMES[lang]}
        </Text>
      </Column>
      {runnableSource !== undefined && (
        <CopyCodeButton runnableSource={runnableSource} lang={lang} />
      )}
    </Row>
  );
});

function NumberedLines({ code, lang, fontSize, highlightedLines }: CodeListingProps): ReactElement {
  const { fontScale } = useWindowDimensions();
  const lines = code.split('\n');
  const rows = lines.map((line, index) => ({
    line,
    lineNumber: index + 1,
    fontSize,
    isHighlighted: highlightedLines !== undefined && includesLine(highlightedLines, index + 1),
  }));
  return (
    <View style={styles.numberedLines}>
      <View aria-hidden style={styles.gutter}>
        {rows.map(row => (
          <LineNumber key={row.lineNumber} {...row} />
        ))}
      </View>
      <AutoScrollView
        horizontal
        visibleRange={
          highlightedLines && getHorizontalRange(highlightedLines, lines, fontSize * fontScale)
        }
        cueColor="listing"
        style={styles.code}
        contentContainerStyle={styles.scrollContent}
      >
        <View role="list" aria-label={`${LANGUAGE_NAMES[lang]} listing`} style={styles.lines}>
          {rows.map(row => (
            <CodeLine key={row.lineNumber} {...row} lang={lang} />
          ))}
        </View>
      </AutoScrollView>
    </View>
  );
}

/** An editor window whose lines scroll sideways beside their numbers, and never wrap. */
export function CodeListing(props: CodeListingProps): ReactElement {
  const { lang, fontSize, runnableSource, highlightedLines, maxHeight } = props;
  const colors = useThemeColors();
  const lineHeight = getCodeLineHeight(fontSize, useWindowDimensions().fontScale);
  const content = (
    <>
      <TitleBar lang={lang} runnableSource={runnableSource} />
      <NumberedLines {...props} />
    </>
  );
  return (
    <View
      style={[
        styles.window,
        { maxHeight, borderColor: colors.border, backgroundColor: colors.listing },
      ]}
    >
      {maxHeight === undefined ? (
        content
      ) : (
        <AutoScrollView
          visibleRange={highlightedLines && getVerticalRange(highlightedLines, lineHeight)}
          cueColor="listing"
        >
          {content}
        </AutoScrollView>
      )}
    </View>
  );
}

const styles = StyleSheet.create({
  window: { overflow: 'hidden', borderWidth: 1, borderRadius: RADIUS.button },
  titleBar: { height: TITLE_BAR_HEIGHT, paddingLeft: SPACING.md },
  numberedLines: { flexDirection: 'row' },
  gutter: { paddingVertical: VERTICAL_PADDING },
  code: { flex: 1 },
  scrollContent: { flexGrow: 1 },
  lines: { flexGrow: 1, paddingVertical: VERTICAL_PADDING },
});
