import { act, fireEvent, screen } from '@testing-library/react-native';
import { AccessibilityInfo } from 'react-native';
import { useKeyboardState } from 'react-native-keyboard-controller';
import { openConfirmation } from '../../../test/actions';
import { renderScreen } from '../../../test/renderScreen';
import { showErrorToast } from '../../stores/overlays';
import { Toast } from './Toast';

it('shows a toast above an open keyboard', async () => {
  const keyboardHeight = 300;
  await renderScreen('Profile');
  useKeyboardState.mockImplementationOnce((select) => select({ isVisible: true, height: keyboardHeight }));

  act(() => showErrorToast('Not saved'));

  const [container] = screen.UNSAFE_getByType(Toast).children;
  expect(container.props.style).toContainEqual({ bottom: keyboardHeight + 88 });
});

describe('a confirmation', () => {
  it('hides the screen behind it from screen readers', async () => {
    await renderScreen('Profile');

    openConfirmation();

    expect(screen.queryByRole('tab', { name: 'Home' })).toBeNull();
  });

  it('announces its title', async () => {
    await renderScreen('Profile');

    openConfirmation();

    expect(AccessibilityInfo.announceForAccessibility).toHaveBeenLastCalledWith('Delete it?');
  });

  it("is cancelled by Android's back button", async () => {
    const { services } = await renderScreen('Profile');
    const answer = openConfirmation();

    act(() => services.interceptBackButton.mock.lastCall[0]());

    expect(await answer).toBe(false);
  });

  it("is cancelled by VoiceOver's escape gesture", async () => {
    await renderScreen('Profile');
    const answer = openConfirmation();

    fireEvent(screen.getByRole('heading', { name: 'Delete it?' }), 'accessibilityEscape');

    expect(await answer).toBe(false);
  });
});
