import { useTranslation } from 'react-i18next';
import type { Schemas } from '../api/client';
import { Tag } from './Tag';

const STATUS_STYLES = {
  pending: { icon: 'time', accent: 'accentMustard' },
  approved: { icon: 'checkmark-circle', accent: 'accentLime' },
  rejected: { icon: 'close-circle', accent: 'accentCoral' },
} as const;

export function SpotStatusTag({ status }: { status: Schemas['SpotStatus'] }) {
  const { t } = useTranslation();
  return <Tag label={t(`spots.statuses.${status}`)} {...STATUS_STYLES[status]} />;
}
