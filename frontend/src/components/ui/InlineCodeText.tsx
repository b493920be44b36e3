import type { ReactElement } from 'react';
import { Text as NativeText } from 'react-native';

import { FONTS } from '../../../constants/typography';
import { Text, type TextProps } from './Text';

interface InlineCodeTextProps extends TextProps {
  children: string;
}

/** Renders the parts of `children` between backticks in the code font. */
export function InlineCodeText({ children, ...textProps }: InlineCodeTextProps): ReactElement {
  return (
    <Text {...textProps}>
      {children.split('`').map((segment, index) => (
        <NativeText key={index} style={index % 2 === 1 && { fontFamily: FONTS.code }}>
          {segment}
        </NativeText>
      ))}
    </Text>
  );
}
