import { i18n } from '../../i18n/i18n';
import { confirmAction } from '../../stores/overlays';

/** Resolves to whether the user agreed to lose their unsaved changes. */
export function confirmDiscard(): Promise<boolean> {
  return confirmAction({
    title: i18n.t('common.discardTitle'),
    message: i18n.t('common.discardBody'),
    confirmLabel: i18n.t('common.discard'),
    cancelLabel: i18n.t('common.keepEditing'),
    isDestructive: true,
  });
}
