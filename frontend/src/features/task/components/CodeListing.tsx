import { LANGUAGE_NAMES, type Lang } from '@dry-run/engine';
import type { ReactElement } from 'react';
import { ScrollView, StyleSheet, View } from 'react-native';

import { MIN_TOUCH_SIZE, RADIUS, SPACING } from '../../../../constants/layout';
import { FIXED_BAR_FONT_SCALE } from '../../../../constants/typography';
import { Column, Row, Text, useThemeColors, WindowDots } from '../../../components/ui';
import { CodeLine } from './CodeLine';
import { CopyCodeButton } from './CopyCodeButton';

interface CodeListingProps {
  code: string;
  lang: Lang;
  fontSize: number;
  /** What Copy gives. Without it, Copy is hidden. */
  runnableSource?: string;
}

/** An editor window whose lines scroll sideways and never wrap. */
export function CodeListing({
  code,
  lang,
  fontSize,
  runnableSource,
}: CodeListingProps): ReactElement {
  const colors = useThemeColors();
  return (
    <View style={[styles.window, { borderColor: colors.border, backgroundColor: colors.listing }]}>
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
      <ScrollView
        horizontal
        persistentScrollbar
        alwaysBounceHorizontal={false}
        contentContainerStyle={styles.scrollContent}
      >
        <View role="list" aria-label={`${LANGUAGE_NAMES[lang]} listing`} style={styles.lines}>
          {code.split('\n').map((line, index) => (
            <CodeLine
              key={index}
              line={line}
              lineNumber={index + 1}
              lang={lang}
              fontSize={fontSize}
            />
          ))}
        </View>
      </ScrollView>
    </View>
  );
}

const styles = StyleSheet.create({
  window: { overflow: 'hidden', borderWidth: 1, borderRadius: RADIUS.button },
  titleBar: { minHeight: MIN_TOUCH_SIZE, paddingLeft: SPACING.md },
  scrollContent: { flexGrow: 1 },
  lines: { flexGrow: 1, paddingVertical: 10 },
});
