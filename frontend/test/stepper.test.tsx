import { fireEvent, render, screen } from '@testing-library/react-native';
import { AccessibilityInfo } from 'react-native';

import { Stepper } from '../src/components/ui/Stepper';

it('announces the new value after a step', async () => {
  render(<Stepper unit="tasks" value={10} min={5} max={50} onChange={jest.fn()} />);

  fireEvent.press(await screen.findByRole('button', { name: 'More tasks' }));

  expect(AccessibilityInfo.announceForAccessibility).toHaveBeenCalledWith('11 tasks');
});
