import type { ComponentProps, ReactElement } from 'react';

import { FIXED_BAR_FONT_SCALE } from '../../../../constants/typography';
import { Text } from '../../../components/ui';
import { getOptionLetter } from '../optionLetters';
import { TypedAnswerInput } from './TypedAnswerInput';

interface AnswerEntryProps extends ComponentProps<typeof TypedAnswerInput> {
  options: readonly string[] | undefined;
}

/** The answer's part of the footer. For options, which may be out of view, it names the choice. */
export function AnswerEntry({ options, ...inputProps }: AnswerEntryProps): ReactElement {
  if (options === undefined) {
    return <TypedAnswerInput {...inputProps} />;
  }
  const optionIndex = options.indexOf(inputProps.value);
  return (
    <Text
      variant="caption"
      color="secondaryText"
      maxFontSizeMultiplier={FIXED_BAR_FONT_SCALE}
      isCentered
    >
      {optionIndex === -1
        ? 'Pick an option under the program'
        : `You picked option ${getOptionLetter(optionIndex)}`}
    </Text>
  );
}
