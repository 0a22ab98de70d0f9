import { useState } from 'react';
import { useTranslation } from 'react-i18next';
import { useSpotSearchQuery, type SpotSummary } from '../../api/spots';
import { AppText } from '../../components/AppText';
import { SearchField } from '../../components/SearchField';
import { SpotRow } from '../../components/SpotRow';
import { useDebouncedValue } from '../../lib/useDebouncedValue';
import { SectionFallback } from './SectionFallback';
import { Sheet } from './Sheet';

interface SpotPickerSheetProps {
  isOpen: boolean;
  onSelect: (spot: SpotSummary) => void;
  onClose: () => void;
}

function SpotResults({ searchText, onSelect }: { searchText: string; onSelect: SpotPickerSheetProps['onSelect'] }) {
  const { t } = useTranslation();
  const spotsQuery = useSpotSearchQuery(useDebouncedValue(searchText.trim()));
  const { data } = spotsQuery;
  if (!data) return <SectionFallback query={spotsQuery} height={220} />;
  if (data.items.length === 0) {
    return (
      <AppText color="textMuted" align="center">
        {t('common.noMatches')}
      </AppText>
    );
  }
  return data.items.map((spot) => (
    <SpotRow key={spot.id} spot={spot} image={spot.coverImage} onPress={() => onSelect(spot)} />
  ));
}

/** Picks one approved spot and closes. */
export function SpotPickerSheet({ isOpen, onSelect, onClose }: SpotPickerSheetProps) {
  const { t } = useTranslation();
  const [searchText, setSearchText] = useState('');
  const searchField = (
    <SearchField value={searchText} onChangeText={setSearchText} placeholder={t('spots.searchPlaceholder')} />
  );

  function selectSpot(spot: SpotSummary) {
    setSearchText('');
    onClose();
    onSelect(spot);
  }

  return (
    <Sheet isOpen={isOpen} title={t('spots.chooseSpot')} header={searchField} onClose={onClose}>
      <SpotResults searchText={searchText} onSelect={selectSpot} />
    </Sheet>
  );
}
