import { act, fireEvent, screen } from '@testing-library/react-native';
import { useState } from 'react';
import { Keyboard, Modal, ScrollView, TextInput } from 'react-native';
import { fireGestureHandler, getByGestureTestId } from 'react-native-gesture-handler/jest-utils';
import { KeyboardController } from 'react-native-keyboard-controller';
import { openConfirmation, pressByRole } from '../../../test/actions';
import { buildUser } from '../../../test/builders/users';
import { advanceTimers, renderComponent, renderScreen } from '../../../test/renderScreen';
import { AppText } from '../../components/AppText';
import { Sheet } from './Sheet';

function NoteSheet({ children = <AppText>Content</AppText>, ...sheetProps }) {
  const [isOpen, setIsOpen] = useState(true);
  return (
    <Sheet isOpen={isOpen} title="Note" onClose={() => setIsOpen(false)} {...sheetProps}>
      {children}
    </Sheet>
  );
}

const queryContent = () => screen.queryByText('Content', { includeHiddenElements: true });
const pressBackButton = () => fireEvent(screen.UNSAFE_getByType(Modal), 'requestClose');

async function dragTitle(translationY) {
  act(() => fireGestureHandler(getByGestureTestId('sheet-drag'), [{ translationY: 0 }, { translationY }]));
  await advanceTimers();
}

describe('closing', () => {
  it("closes on Android's back button", async () => {
    await renderComponent(<NoteSheet />);

    pressBackButton();

    expect(queryContent()).toBeNull();
  });

  it("closes on VoiceOver's escape gesture", async () => {
    await renderComponent(<NoteSheet />);

    fireEvent(queryContent(), 'accessibilityEscape');

    expect(queryContent()).toBeNull();
  });

  it('closes on a tap of the backdrop', async () => {
    await renderComponent(<NoteSheet />);

    fireEvent.press(screen.getByTestId('sheet-backdrop'));

    expect(queryContent()).toBeNull();
  });

  it('closes on a long drag of its title', async () => {
    await renderComponent(<NoteSheet />);

    await dragTitle(120);

    expect(queryContent()).toBeNull();
  });

  it('stays open after a short drag of its title', async () => {
    await renderComponent(<NoteSheet />);

    await dragTitle(30);

    expect(queryContent()).toBeOnTheScreen();
  });

  it('does not cover the screen that a tapped push opens', async () => {
    const { actor, services } = await renderScreen('Profile', { user: buildUser() });
    await pressByRole(actor, /^Language/);

    act(() => services.push.subscribeToTaps.mock.lastCall[0]({ notificationId: 'push-1', deepLink: 'rampa://cart' }));
    await advanceTimers();

    expect(screen.UNSAFE_queryByType(Modal)).toBeNull();
  });
});

describe('with unsaved changes', () => {
  it('stays open when the user keeps editing', async () => {
    const { actor } = await renderComponent(<NoteSheet hasUnsavedChanges />);
    await pressByRole(actor, 'Close');

    await pressByRole(actor, 'Keep editing');

    expect(queryContent()).toBeOnTheScreen();
  });

  it('closes when the user discards them', async () => {
    const { actor } = await renderComponent(<NoteSheet hasUnsavedChanges />);
    await pressByRole(actor, 'Close');

    await pressByRole(actor, 'Discard');

    expect(queryContent()).toBeNull();
  });
});

describe('the keyboard', () => {
  it('is dismissed as the sheet opens', async () => {
    const dismissKeyboard = jest.spyOn(Keyboard, 'dismiss').mockClear();

    await renderComponent(<NoteSheet />);

    expect(dismissKeyboard).toHaveBeenCalled();
  });

  it('is all that a tap of the backdrop closes while it is open', async () => {
    await renderComponent(<NoteSheet />);
    KeyboardController.isVisible.mockReturnValueOnce(true);

    fireEvent.press(screen.getByTestId('sheet-backdrop'));

    expect(queryContent()).toBeOnTheScreen();
  });

  it('does not hide the focused field when it shortens the sheet', async () => {
    await renderComponent(<NoteSheet />);
    const focusedField = { measureLayout: (_content, onSuccess) => onSuccess(0, 300, 320, 46) };
    jest.spyOn(TextInput.State, 'currentlyFocusedInput').mockReturnValueOnce(focusedField);
    KeyboardController.isVisible.mockReturnValueOnce(true);
    const body = screen.UNSAFE_getByType(ScrollView);

    fireEvent(body, 'layout', { nativeEvent: { layout: { height: 200 } } });

    expect(body.instance.scrollTo).toHaveBeenLastCalledWith({ y: 174, animated: false });
  });
});

describe('a confirmation above it', () => {
  it('hides the sheet from screen readers', async () => {
    await renderComponent(<NoteSheet />);

    openConfirmation();

    expect(screen.queryByText('Content')).toBeNull();
  });

  it("is all that Android's back button closes", async () => {
    await renderComponent(<NoteSheet />);
    const answer = openConfirmation();

    pressBackButton();

    expect(queryContent()).toBeOnTheScreen();
    expect(await answer).toBe(false);
  });

  it('opens in the inner of two nested sheets', async () => {
    await renderComponent(
      <NoteSheet>
        <NoteSheet />
      </NoteSheet>,
    );

    openConfirmation();

    const [, innerModal] = screen.UNSAFE_getAllByType(Modal);
    expect(innerModal.findAllByProps({ role: 'alertdialog' })).not.toEqual([]);
  });
});
