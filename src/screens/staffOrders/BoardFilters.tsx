import { useTranslation } from 'react-i18next';
import { useBoardCountsQuery, type BoardFilter } from '../../api/staffOrders';
import { Chip, ChipRow } from '../../components/Chip';
import type { IconName } from '../../components/Icon';
import { ORDER_STATUS_STYLES } from '../../constants/orderStyles';
import type { AccentName } from '../../constants/theme';

/** In the order of the chips. */
const FILTER_STYLES: Record<BoardFilter, { icon: IconName; accent: AccentName }> = {
  open: { icon: 'file-tray-full', accent: 'textSecondary' },
  pending_payment: ORDER_STATUS_STYLES.pending_payment,
  preparing: ORDER_STATUS_STYLES.preparing,
  shipped: ORDER_STATUS_STYLES.shipped,
  returns: { icon: 'return-down-back', accent: 'accentPink' },
  refunds: { icon: 'cash', accent: 'accentCoral' },
  delivered: ORDER_STATUS_STYLES.delivered,
  cancelled: ORDER_STATUS_STYLES.cancelled,
  returned: ORDER_STATUS_STYLES.returned,
  all: { icon: 'albums', accent: 'textSecondary' },
};

const FILTERS = Object.keys(FILTER_STYLES) as BoardFilter[];
const MAX_EXACT_COUNT = 999;

export const parseBoardFilter = (value?: string) => FILTERS.find((filter) => filter === value) ?? 'open';

const isOrderStatus = (filter: BoardFilter): filter is keyof typeof ORDER_STATUS_STYLES =>
  filter in ORDER_STATUS_STYLES;

interface BoardFiltersProps {
  value: BoardFilter;
  onChange: (filter: BoardFilter) => void;
}

export function BoardFilters({ value, onChange }: BoardFiltersProps) {
  const { t } = useTranslation();
  const counts: Partial<Record<BoardFilter, number>> = useBoardCountsQuery().data ?? {};
  return (
    <ChipRow>
      {FILTERS.map((filter) => {
        const count = counts[filter];
        return (
          <Chip
            key={filter}
            {...FILTER_STYLES[filter]}
            label={isOrderStatus(filter) ? t(`orders.status.${filter}`) : t(`staffOrders.filter.${filter}`)}
            count={count && count > MAX_EXACT_COUNT ? `${MAX_EXACT_COUNT}+` : count}
            isSelected={filter === value}
            onPress={() => onChange(filter)}
          />
        );
      })}
    </ChipRow>
  );
}
