import type { Lang, LineRange } from '@dry-run/engine';
import { createContext, use, type ReactElement } from 'react';
import { Text as NativeText, StyleSheet, useWindowDimensions, View } from 'react-native';

import type { ColorName } from '../../../../constants/colors';
import { SPACING } from '../../../../constants/layout';
import { FONTS } from '../../../../constants/typography';
import { Text, useThemeColors } from '../../../components/ui';
import { getCodeLineHeight, getCodeWidth } from '../codeMetrics';
import { describeLine } from '../describeLine';
import { includesLine } from '../includesLine';
import { tokenizeLine, type Token, type TokenKind } from '../tokenizeLine';

/** A token without a colour is plain text, which needs no element of its own. */
const TOKEN_COLORS: Partial<Record<TokenKind, ColorName>> = {
  keyword: 'syntaxKeyword',
  number: 'syntaxNumber',
  string: 'syntaxString',
  function: 'syntaxFunction',
  identifier: 'syntaxIdentifier',
};

/** Lets the highlight move without a render of the scroll views around the lines. */
export const HighlightedLinesContext = createContext<LineRange | undefined>(undefined);

function useIsHighlighted(lineNumber: number): boolean {
  const highlightedLines = use(HighlightedLinesContext);
  return highlightedLines !== undefined && includesLine(highlightedLines, lineNumber);
}

interface CodeLineProps {
  line: string;
  lineNumber: number;
  lang: Lang;
  fontSize: number;
}

export function CodeLine({ line, lineNumber, lang, fontSize }: CodeLineProps): ReactElement {
  const colors = useThemeColors();
  const isHighlighted = useIsHighlighted(lineNumber);
  const { fontScale } = useWindowDimensions();
  const description = describeLine(line, lineNumber, lang);

  function renderToken({ kind, text }: Token, index: number): ReactElement | string {
    const color = TOKEN_COLORS[kind];
    if (color === undefined) {
      return text;
    }
    return (
      <NativeText
        key={index}
        style={[{ color: colors[color] }, kind === 'keyword' && styles.keyword]}
      >
        {text}
      </NativeText>
    );
  }

  return (
    <View
      accessible
      role="listitem"
      aria-label={isHighlighted ? `${description}, current line` : description}
      style={[
        styles.line,
        { height: getCodeLineHeight(fontSize, fontScale) },
        isHighlighted && { backgroundColor: colors.accentTint },
      ]}
    >
      <Text font="code" style={{ fontSize, lineHeight: getCodeLineHeight(fontSize) }}>
        {tokenizeLine(line, lang).map(renderToken)}
      </Text>
    </View>
  );
}

type LineNumberProps = Omit<CodeLineProps, 'line' | 'lang'>;

/** The gutter cell of a CodeLine, with the same height. */
export function LineNumber({ lineNumber, fontSize }: LineNumberProps): ReactElement {
  const colors = useThemeColors();
  const isHighlighted = useIsHighlighted(lineNumber);
  const { fontScale } = useWindowDimensions();
  const textStyle = {
    minWidth: getCodeWidth(2, fontSize * fontScale),
    fontSize: 0.8 * fontSize,
    lineHeight: getCodeLineHeight(fontSize),
  };
  return (
    <View
      style={[
        styles.gutter,
        { height: getCodeLineHeight(fontSize, fontScale), borderColor: colors.transparent },
        isHighlighted && { borderColor: colors.accent, backgroundColor: colors.accentTint },
      ]}
    >
      <Text
        font={isHighlighted ? 'codeBold' : 'code'}
        color={isHighlighted ? 'accent' : 'secondaryText'}
        style={[styles.lineNumber, textStyle]}
      >
        {lineNumber}
      </Text>
    </View>
  );
}

const styles = StyleSheet.create({
  line: { paddingLeft: SPACING.xs, paddingRight: SPACING.md },
  keyword: { fontFamily: FONTS.codeBold },
  gutter: { paddingLeft: SPACING.xs, paddingRight: SPACING.sm, borderLeftWidth: 3 },
  lineNumber: { textAlign: 'right' },
});
