import type { ReactElement } from 'react';
import { Text as NativeText } from 'react-native';

import { FONTS } from '../../../constants/typography';
import { Text, type TextProps } from './Text';

/** Longer code may not fit on one line of a small phone. */
const MAX_UNBROKEN_LENGTH = 14;

function preventLineBreaks(code: string): string {
  return code.length <= MAX_UNBROKEN_LENGTH ? code.replaceAll(' ', '\u00a0') : code;
}

interface InlineCodeTextProps extends TextProps {
  children: string;
}

/** Renders the parts of `children` between backticks in the code font. */
export function InlineCodeText({ children, ...textProps }: InlineCodeTextProps): ReactElement {
  return (
    <Text {...textProps}>
      {children.split('`').map((segment, index) => (
        <NativeText key={index} style={index % 2 === 1 && { fontFamily: FONTS.code }}>
          {index % 2 === 1 ? preventLineBreaks(segment) : segment}
        </NativeText>
      ))}
    </Text>
  );
}
