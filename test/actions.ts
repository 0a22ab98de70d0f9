import { act, screen } from '@testing-library/react-native';
import { confirmAction } from '../src/stores/overlays';
import { advanceTimers } from './renderScreen';

/** Presses the element and lets the requests that it starts finish. */
export async function pressByRole(actor, name, role = 'button') {
  await actor.press(screen.getByRole(role, { name }));
  // The second pass runs the effects and requests that the first one's responses start.
  await advanceTimers();
  await advanceTimers();
}

/** Replaces the text of each field; `textsByLabel` maps a field's label to its new text. */
export async function fillFields(actor, textsByLabel) {
  for (const [label, text] of Object.entries(textsByLabel)) await actor.paste(screen.getByLabelText(label), text);
  await advanceTimers();
}

/** Opens a dialog titled "Delete it?", and returns the promise of its answer. */
export function openConfirmation() {
  let answer;
  act(() => void (answer = confirmAction({ title: 'Delete it?', confirmLabel: 'Delete' })));
  return answer;
}
