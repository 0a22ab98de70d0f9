import { useTranslation } from 'react-i18next';
import { Notice } from '../../components/Notice';

/** Shows nothing for a spot that is not rejected. */
export function RejectReasonNotice({ reason }: { reason: string | null }) {
  const { t } = useTranslation();
  if (!reason) return null;
  return <Notice tone="warning" icon="chatbubble-outline" title={t('spots.mine.rejectReason')} message={reason} />;
}
