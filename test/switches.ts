import { fireEvent, screen } from '@testing-library/react-native';
import { advanceTimers } from './renderScreen';

// Testing Library knows neither the role nor the state of Android's native switch, whose value is the prop `on`.
export function isSwitchOn(label) {
  const { value, on } = screen.getByLabelText(label).props;
  return value ?? on;
}

export async function setSwitch(label, isOn) {
  fireEvent(screen.getByLabelText(label), 'valueChange', isOn);
  await advanceTimers();
}
