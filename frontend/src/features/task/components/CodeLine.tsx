import type { Lang } from '@dry-run/engine';
import { memo, type ReactElement } from 'react';
import { Text as NativeText, StyleSheet, useWindowDimensions, View } from 'react-native';

import type { ColorName } from '../../../../constants/colors';
import { SPACING } from '../../../../constants/layout';
import { FONTS } from '../../../../constants/typography';
import { Text, useThemeColors } from '../../../components/ui';
import { describeLine } from '../describeLine';
import { tokenizeLine, type TokenKind } from '../tokenizeLine';

const LINE_HEIGHT_RATIO = 1.55;

const TOKEN_COLORS: Record<TokenKind, ColorName> = {
  keyword: 'syntaxKeyword',
  number: 'syntaxNumber',
  string: 'syntaxString',
  function: 'syntaxFunction',
  identifier: 'syntaxIdentifier',
  symbol: 'text',
  whitespace: 'text',
};

interface CodeLineProps {
  line: string;
  lineNumber: number;
  lang: Lang;
  fontSize: number;
  isHighlighted?: boolean;
}

export const CodeLine = memo(function CodeLine({
  line,
  lineNumber,
  lang,
  fontSize,
  isHighlighted = false,
}: CodeLineProps): ReactElement {
  const colors = useThemeColors();
  const { fontScale } = useWindowDimensions();
  const lineHeight = Math.round(fontSize * LINE_HEIGHT_RATIO);
  const gutterStyle = { width: 1.2 * fontSize * fontScale, fontSize: 0.8 * fontSize, lineHeight };
  return (
    <View
      accessible
      role="listitem"
      aria-label={describeLine(line, lineNumber, lang)}
      style={[
        styles.line,
        { borderColor: colors.transparent },
        isHighlighted && { borderColor: colors.accent, backgroundColor: colors.accentTint },
      ]}
    >
      <Text font="code" color="secondaryText" style={[styles.gutter, gutterStyle]}>
        {lineNumber}
      </Text>
      <Text font="code" style={{ fontSize, lineHeight }}>
        {tokenizeLine(line, lang).map(({ kind, text }, index) => (
          <NativeText
            key={index}
            style={[{ color: colors[TOKEN_COLORS[kind]] }, kind === 'keyword' && styles.keyword]}
          >
            {text}
          </NativeText>
        ))}
      </Text>
    </View>
  );
});

const styles = StyleSheet.create({
  line: {
    flexDirection: 'row',
    gap: SPACING.md,
    paddingLeft: SPACING.sm,
    paddingRight: SPACING.md,
    borderLeftWidth: 3,
  },
  gutter: { textAlign: 'right' },
  keyword: { fontFamily: FONTS.codeBold },
});
