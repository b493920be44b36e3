import { fireEvent, render, screen } from '@testing-library/react-native';
import { Platform } from 'react-native';

import { Slider } from '../src/components/ui/Slider';

it.each([
  ['increment', 15, 16],
  ['decrement', 15, 14],
  ['increment', 22, 22],
  ['decrement', 12, 12],
])("applies VoiceOver's %s to %i, giving %i", (actionName, value, expected) => {
  jest.replaceProperty(Platform, 'OS', 'ios');
  const onChange = jest.fn();
  render(<Slider label="Code size" value={value} min={12} max={22} onChange={onChange} />);

  fireEvent(screen.getByRole('adjustable'), 'accessibilityAction', { nativeEvent: { actionName } });

  expect(onChange).toHaveBeenCalledWith(expected);
});
