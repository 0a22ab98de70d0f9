import { useState } from 'react';
import { useTranslation } from 'react-i18next';
import type { ProductSort } from '../../api/products';
import { HeaderPill } from '../../components/HeaderPill';
import { IconButton } from '../../components/IconButton';
import { OptionSheet } from '../shared/OptionSheet';

const SORTS = [
  { value: 'newest', icon: 'time-outline' },
  { value: 'price_asc', icon: 'trending-up' },
  { value: 'price_desc', icon: 'trending-down' },
] as const;

interface SortButtonProps {
  sort: ProductSort;
  /** Drops the label, which leaves the search field more room. */
  isCompact: boolean;
  onChange: (sort: ProductSort) => void;
}

export function SortButton({ sort, isCompact, onChange }: SortButtonProps) {
  const { t } = useTranslation();
  const [isOpen, setIsOpen] = useState(false);
  const accessibilityLabel = t('catalog.sort.button', { sort: t(`catalog.sort.options.${sort}`) });

  const openSheet = () => setIsOpen(true);

  return (
    <>
      {isCompact ? (
        <IconButton icon="swap-vertical" label={accessibilityLabel} onPress={openSheet} />
      ) : (
        <HeaderPill
          hasChevron
          icon="swap-vertical"
          label={t(`catalog.sort.short.${sort}`)}
          accessibilityLabel={accessibilityLabel}
          onPress={openSheet}
        />
      )}
      <OptionSheet
        isOpen={isOpen}
        title={t('catalog.sort.title')}
        options={SORTS.map((option) => ({ ...option, title: t(`catalog.sort.options.${option.value}`) }))}
        value={sort}
        onSelect={onChange}
        onClose={() => setIsOpen(false)}
      />
    </>
  );
}
