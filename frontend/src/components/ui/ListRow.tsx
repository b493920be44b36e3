import type { ReactElement, ReactNode } from 'react';
import { StyleSheet, View } from 'react-native';

import type { ColorName } from '../../../constants/colors';
import { SPACING } from '../../../constants/layout';
import { Column, Row } from './Flex';
import { Icon } from './Icon';
import { Text } from './Text';
import { Touchable, type TouchableProps } from './Touchable';

export interface ListRowProps extends Omit<TouchableProps, 'children'> {
  title: string;
  titleColor?: ColorName;
  maxTitleLineCount?: number;
  /** Follows the title, and wraps below it when there is no room. */
  badge?: ReactNode;
  /** Ends the title's line. */
  value?: ReactNode;
  /** A string is set as secondary text. */
  subtitle?: ReactNode;
  leading?: ReactNode;
  trailing?: ReactNode;
  /** Applies only to a row with `onPress`. */
  hasChevron?: boolean;
}

export function ListRow({
  title,
  titleColor,
  maxTitleLineCount,
  badge,
  value,
  subtitle,
  leading,
  trailing,
  hasChevron = true,
  style,
  ...touchableProps
}: ListRowProps): ReactElement {
  const content = (
    <>
      {leading}
      <Column isFlexible>
        <Row gap="sm">
          <Row canWrap isFlexible style={styles.titleLine}>
            <Text
              variant="heading"
              color={titleColor}
              numberOfLines={maxTitleLineCount}
              style={styles.title}
            >
              {title}
            </Text>
            {badge && <View style={styles.badge}>{badge}</View>}
          </Row>
          {value}
        </Row>
        {typeof subtitle === 'string' ? (
          <Text variant="caption" color="secondaryText">
            {subtitle}
          </Text>
        ) : (
          subtitle
        )}
      </Column>
      {trailing}
    </>
  );
  if (!touchableProps.onPress) {
    return <View style={[styles.row, style]}>{content}</View>;
  }
  return (
    <Touchable {...touchableProps} style={[styles.row, style]}>
      {content}
      {hasChevron && <Icon name="chevron-right" color="secondaryText" />}
    </Touchable>
  );
}

const styles = StyleSheet.create({
  row: {
    minHeight: 56,
    flexDirection: 'row',
    alignItems: 'center',
    gap: SPACING.md,
    paddingHorizontal: SPACING.lg,
    paddingVertical: 10,
  },
  titleLine: { columnGap: SPACING.sm },
  badge: { maxWidth: '100%', marginVertical: 2 },
  title: { maxWidth: '100%', fontSize: 15 },
});
