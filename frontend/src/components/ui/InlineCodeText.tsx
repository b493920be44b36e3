import type { ReactElement } from 'react';
import { Text as NativeText } from 'react-native';

import { FONTS } from '../../../constants/typography';
import { Text, type TextProps } from './Text';
import { useThemeColors } from './useThemeColors';

/** Longer code may not fit on one line of a small phone. */
const MAX_UNBROKEN_LENGTH = 14;

const NO_BREAK_SPACE = '\u00a0';
const WORD_JOINER = '\u2060';

function preventLineBreaks(code: string): string {
  return code.replaceAll(' ', NO_BREAK_SPACE).replaceAll('][', `]${WORD_JOINER}[`);
}

interface InlineCodeTextProps extends TextProps {
  children: string;
}

/** Renders the parts of `children` between backticks in the code font. */
export function InlineCodeText({ children, ...textProps }: InlineCodeTextProps): ReactElement {
  const colors = useThemeColors();

  function renderSegment(segment: string, index: number): ReactElement | string {
    const isCode = index % 2 === 1;
    if (!isCode) {
      return segment;
    }
    return (
      <NativeText key={index} style={{ fontFamily: FONTS.code, color: colors.syntaxIdentifier }}>
        {segment.length <= MAX_UNBROKEN_LENGTH ? preventLineBreaks(segment) : segment}
      </NativeText>
    );
  }

  return <Text {...textProps}>{children.split('`').map(renderSegment)}</Text>;
}
