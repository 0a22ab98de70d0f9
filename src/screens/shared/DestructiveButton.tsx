import { Button } from '../../components/Button';
import { confirmAction, type Confirmation } from '../../stores/overlays';

interface DestructiveButtonProps {
  label: string;
  confirmation: Pick<Confirmation, 'title' | 'message' | 'confirmLabel'>;
  isLoading: boolean;
  onConfirm: () => void;
}

/** The button at the end of an edit form that removes what the form edits, after a confirmation. */
export function DestructiveButton({ label, confirmation, isLoading, onConfirm }: DestructiveButtonProps) {
  async function requestConfirmation() {
    if (await confirmAction({ ...confirmation, isDestructive: true })) onConfirm();
  }

  return (
    <Button variant="destructive" label={label} isLoading={isLoading} onPress={() => void requestConfirmation()} />
  );
}
