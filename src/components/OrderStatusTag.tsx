import { useTranslation } from 'react-i18next';
import type { Schemas } from '../api/client';
import { ORDER_STATUS_STYLES } from '../constants/orderStyles';
import { Tag } from './Tag';

export function OrderStatusTag({ status }: Pick<Schemas['Order'], 'status'>) {
  const { t } = useTranslation();
  return <Tag label={t(`orders.status.${status}`)} accent={ORDER_STATUS_STYLES[status].accent} />;
}
