import { selectionAsync } from 'expo-haptics';
import type { BottomTabBarProps } from 'expo-router/js-tabs';
import type { ReactElement } from 'react';
import { StyleSheet, View } from 'react-native';

import { CONTENT_COLUMN, RADIUS, SPACING } from '../../constants/layout';
import { BottomPanel, Icon, Row, Text, Touchable, useThemeColors } from '../components/ui';

export const TABS = [
  { routeName: 'index', label: 'Home', icon: 'home' },
  { routeName: 'practice', label: 'Practice', icon: 'code' },
  { routeName: 'tests', label: 'Tests', icon: 'clipboard' },
  { routeName: 'history', label: 'History', icon: 'clock' },
  { routeName: 'settings', label: 'Settings', icon: 'settings' },
] as const;

/** The largest scale at which five labels fit a 320-point screen. */
const LABEL_FONT_SCALE = 1.2;

export function TabBar({ state, navigation }: BottomTabBarProps): ReactElement {
  const colors = useThemeColors();
  const selectedRouteName = state.routes[state.index]?.name;

  function selectTab(routeName: string): void {
    void selectionAsync();
    navigation.navigate(routeName);
  }

  return (
    <View style={{ backgroundColor: colors.background }}>
      <BottomPanel isBelowFooter={selectedRouteName === 'practice'}>
        <Row role="tablist" style={styles.tabs}>
          {TABS.map(({ routeName, label, icon }) => {
            const isSelected = routeName === selectedRouteName;
            return (
              <Touchable
                key={routeName}
                role="tab"
                aria-selected={isSelected}
                onPress={() => selectTab(routeName)}
                style={styles.tab}
              >
                <View
                  style={[
                    styles.tile,
                    { backgroundColor: isSelected ? colors.primary : colors.surface },
                  ]}
                >
                  <Icon name={icon} color={isSelected ? 'onPrimary' : 'secondaryText'} />
                </View>
                <Text
                  variant="badge"
                  font={isSelected ? 'semibold' : 'medium'}
                  color={isSelected ? 'text' : 'secondaryText'}
                  maxFontSizeMultiplier={LABEL_FONT_SCALE}
                >
                  {label}
                </Text>
              </Touchable>
            );
          })}
        </Row>
      </BottomPanel>
    </View>
  );
}

const styles = StyleSheet.create({
  tabs: { ...CONTENT_COLUMN, paddingHorizontal: SPACING.xs },
  tab: { flex: 1, alignItems: 'center', gap: 2, paddingTop: SPACING.sm },
  tile: {
    width: 52,
    height: 32,
    alignItems: 'center',
    justifyContent: 'center',
    borderRadius: RADIUS.key,
  },
});
