import { LANGUAGE_NAMES, type Lang, type LineRange } from '@dry-run/engine';
import { use, type PropsWithChildren, type ReactElement } from 'react';
import { StyleSheet, useWindowDimensions, View } from 'react-native';

import { MIN_TOUCH_SIZE, RADIUS, SPACING } from '../../../../constants/layout';
import { FIXED_BAR_FONT_SCALE } from '../../../../constants/typography';
import { AutoScrollView } from '../../../components/AutoScrollView';
import type { ContentRange } from '../../../components/scrollOffset';
import { Column, Row, Text, useThemeColors, WindowDots } from '../../../components/ui';
import { getCodeLineHeight } from '../codeMetrics';
import { CodeLine, HighlightedLinesContext, LineNumber } from './CodeLine';
import { CopyCodeButton } from './CopyCodeButton';

const TITLE_BAR_HEIGHT = MIN_TOUCH_SIZE;
const VERTICAL_PADDING = 10;
const CONTEXT_LINE_COUNT = 2;

export interface CodeListingProps {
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

function TitleBar({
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
}

function NumberedLines({
  code,
  lang,
  fontSize,
}: Pick<CodeListingProps, 'code' | 'lang' | 'fontSize'>): ReactElement {
  const lines = code.split('\n');
  return (
    <View style={styles.numberedLines}>
      <View aria-hidden style={styles.gutter}>
        {lines.map((_line, index) => (
          <LineNumber key={index} lineNumber={index + 1} fontSize={fontSize} />
        ))}
      </View>
      <AutoScrollView
        horizontal
        cueColor="listing"
        style={styles.code}
        contentContainerStyle={styles.scrollContent}
      >
        <View role="list" aria-label={`${LANGUAGE_NAMES[lang]} listing`} style={styles.lines}>
          {lines.map((line, index) => (
            <CodeLine
              key={index}
              line={line}
              lineNumber={index + 1}
              lang={lang}
              fontSize={fontSize}
            />
          ))}
        </View>
      </AutoScrollView>
    </View>
  );
}

function HighlightScrollView({
  fontSize,
  children,
}: PropsWithChildren<{ fontSize: number }>): ReactElement {
  const highlightedLines = use(HighlightedLinesContext);
  const lineHeight = getCodeLineHeight(fontSize, useWindowDimensions().fontScale);
  return (
    <AutoScrollView
      visibleRange={highlightedLines && getVerticalRange(highlightedLines, lineHeight)}
      cueColor="listing"
    >
      {children}
    </AutoScrollView>
  );
}

/** An editor window whose lines scroll sideways beside their numbers, and never wrap. */
export function CodeListing({
  code,
  lang,
  fontSize,
  runnableSource,
  highlightedLines,
  maxHeight,
}: CodeListingProps): ReactElement {
  const colors = useThemeColors();
  const content = (
    <>
      <TitleBar lang={lang} runnableSource={runnableSource} />
      <NumberedLines code={code} lang={lang} fontSize={fontSize} />
    </>
  );
  return (
    <HighlightedLinesContext value={highlightedLines}>
      <View
        style={[
          styles.window,
          { maxHeight, borderColor: colors.border, backgroundColor: colors.listing },
        ]}
      >
        {maxHeight === undefined ? (
          content
        ) : (
          <HighlightScrollView fontSize={fontSize}>{content}</HighlightScrollView>
        )}
      </View>
    </HighlightedLinesContext>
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
