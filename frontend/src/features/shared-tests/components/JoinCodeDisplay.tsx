import { createJoinLink } from '@dry-run/domain';
import type { ReactElement } from 'react';
import { View } from 'react-native';
import QRCode from 'react-native-qrcode-svg';

import { RADIUS } from '../../../../constants/layout';
import { Text, useThemeColors } from '../../../components/ui';

/** A join link has 29 modules a side, and scanners need a margin of about four more. */
const QUIET_ZONE_RATIO = 0.1;
/** Six characters of 0.6 em with their letter spacing are 4.5 em wide; the rest is a margin. */
const CODE_WIDTH_EM = 4.7;
const LETTER_SPACING_EM = 0.15;

interface JoinCodeProps {
  joinCode: string;
  width: number;
}

/** The code in the largest type that fits `width`. Screen readers spell it out. */
export function JoinCodeText({ joinCode, width }: JoinCodeProps): ReactElement {
  const fontSize = Math.floor(width / CODE_WIDTH_EM);
  return (
    <Text
      role="heading"
      aria-label={`Join code ${[...joinCode].join(' ')}`}
      font="codeBold"
      color="onBrand"
      allowFontScaling={false}
      isCentered
      style={{ fontSize, lineHeight: 1.2 * fontSize, letterSpacing: LETTER_SPACING_EM * fontSize }}
    >
      {joinCode}
    </Text>
  );
}

/** Dark on white in both themes, because many scanners cannot read an inverted code. */
export function JoinQrCode({ joinCode, width }: JoinCodeProps): ReactElement {
  const colors = useThemeColors();
  const padding = Math.round(width * QUIET_ZONE_RATIO);
  return (
    <View
      accessible
      role="img"
      aria-label="QR code to join the test"
      style={{ padding, borderRadius: RADIUS.card, backgroundColor: colors.onBrand }}
    >
      <QRCode
        value={createJoinLink(joinCode)}
        size={width - 2 * padding}
        color={colors.ink}
        backgroundColor={colors.onBrand}
      />
    </View>
  );
}
