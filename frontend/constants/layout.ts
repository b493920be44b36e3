import type { ViewStyle } from 'react-native';

export const SPACING = { xs: 4, sm: 8, md: 12, lg: 16, xl: 20, xxl: 24 } as const;

export const RADIUS = { key: 10, button: 12, card: 16, panel: 20, pill: 999 } as const;

export const BUTTON_HEIGHT = 52;
export const MIN_TOUCH_SIZE = 44;

/** Centres content and limits its width on a tablet. */
export const CONTENT_COLUMN = {
  width: '100%',
  maxWidth: 640,
  alignSelf: 'center',
} as const satisfies ViewStyle;

/** Removes a view from the layout and from screen readers, but keeps it mounted. */
export const HIDDEN = { display: 'none' } as const satisfies ViewStyle;
