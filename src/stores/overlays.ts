import { AccessibilityInfo } from 'react-native';
import { create } from 'zustand';
import { getErrorMessage } from '../i18n/errorMessages';
import { hasErrorCode } from '../lib/ApiError';
import { triggerHaptic } from '../lib/haptics';

export interface ToastContent {
  message: string;
  kind: 'success' | 'error';
  action?: { label: string; onPress: () => void };
}

export interface Confirmation {
  title: string;
  message?: string;
  confirmLabel: string;
  cancelLabel?: string;
  isDestructive?: boolean;
}

interface OverlayState {
  toast: ToastContent | null;
  confirmation: (Confirmation & { resolve: (isConfirmed: boolean) => void }) | null;
  /** The mounted OverlayHosts. Only the newest renders, because an open sheet covers the hosts below it. */
  hostIds: number[];
}

export const useOverlayStore = create<OverlayState>(() => ({ toast: null, confirmation: null, hostIds: [] }));

function presentToast(toast: ToastContent): void {
  triggerHaptic(toast.kind);
  AccessibilityInfo.announceForAccessibility(toast.message);
  useOverlayStore.setState({ toast });
}

export function showToast(message: string, action?: ToastContent['action']): void {
  presentToast({ message, kind: 'success', action });
}

/** Accepts a thrown error or a translated message. */
export function showErrorToast(error: unknown): void {
  if (hasErrorCode(error, 'canceled')) return;
  presentToast({ message: typeof error === 'string' ? error : getErrorMessage(error), kind: 'error' });
}

export function dismissToast(): void {
  useOverlayStore.setState({ toast: null });
}

/** Opens a dialog and resolves to whether the user confirmed. */
export function confirmAction(confirmation: Confirmation): Promise<boolean> {
  answerConfirmation(false);
  return new Promise((resolve) => useOverlayStore.setState({ confirmation: { ...confirmation, resolve } }));
}

export function answerConfirmation(isConfirmed: boolean): void {
  useOverlayStore.getState().confirmation?.resolve(isConfirmed);
  useOverlayStore.setState({ confirmation: null });
}
