import { act, fireEvent, screen } from '@testing-library/react-native';
import { Keyboard, Modal } from 'react-native';
import { useKeyboardState } from 'react-native-keyboard-controller';
import { pressByRole } from '../../../test/actions';
import { buildUser } from '../../../test/builders/users';
import { advanceTimers, renderScreen } from '../../../test/renderScreen';
import { confirmAction, showErrorToast } from '../../stores/overlays';
import { Toast } from './Toast';

function openConfirmation() {
  let answer;
  act(() => void (answer = confirmAction({ title: 'Delete it?', confirmLabel: 'Delete' })));
  return answer;
}

async function renderSheet() {
  const rendered = await renderScreen('Profile', { user: buildUser() });
  await pressByRole(rendered.actor, /^Language/);
  return rendered;
}

const querySheetOption = () => screen.queryByRole('radio', { name: 'Türkçe', includeHiddenElements: true });

it('shows a toast above an open keyboard', async () => {
  const keyboardHeight = 300;
  await renderScreen('Profile');
  useKeyboardState.mockImplementationOnce((select) => select({ isVisible: true, height: keyboardHeight }));

  act(() => showErrorToast('Not saved'));

  const [container] = screen.UNSAFE_getByType(Toast).children;
  expect(container.props.style).toContainEqual({ bottom: keyboardHeight + 88 });
});

it("cancels a confirmation on Android's back button", async () => {
  const { services } = await renderScreen('Profile');
  const answer = openConfirmation();

  act(() => services.interceptBackButton.mock.lastCall[0]());

  expect(await answer).toBe(false);
});

describe('a sheet', () => {
  it('dismisses the keyboard as it opens', async () => {
    const dismissKeyboard = jest.spyOn(Keyboard, 'dismiss').mockClear();

    await renderSheet();

    expect(dismissKeyboard).toHaveBeenCalled();
  });

  it("closes on Android's back button", async () => {
    await renderSheet();

    fireEvent(screen.UNSAFE_getByType(Modal), 'requestClose');

    expect(querySheetOption()).toBeNull();
  });

  it("stays open when Android's back button cancels a confirmation above it", async () => {
    await renderSheet();
    const answer = openConfirmation();

    fireEvent(screen.UNSAFE_getByType(Modal), 'requestClose');

    expect(querySheetOption()).toBeOnTheScreen();
    expect(await answer).toBe(false);
  });

  it('does not cover the screen that a tapped push opens', async () => {
    const { services } = await renderSheet();

    act(() => services.push.subscribeToTaps.mock.lastCall[0]({ notificationId: 'push-1', deepLink: 'rampa://cart' }));
    await advanceTimers();

    expect(querySheetOption()).toBeNull();
  });
});
