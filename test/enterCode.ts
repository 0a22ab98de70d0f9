import { fireEvent, screen } from '@testing-library/react-native';
import { advanceTimers } from './renderScreen';

/** Uses fireEvent, because userEvent would go on to blur the input, which a correct code has already unmounted. */
export async function enterCode(code = '482713') {
  fireEvent.changeText(screen.getByLabelText('6-digit code'), code);
  await advanceTimers();
  await advanceTimers();
}
