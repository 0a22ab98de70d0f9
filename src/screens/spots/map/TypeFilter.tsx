import { useTranslation } from 'react-i18next';
import type { SpotPin } from '../../../api/spots';
import { Chip, ChipRow } from '../../../components/Chip';
import { SPOT_TYPE_ACCENTS, SPOT_TYPES, type SpotType } from '../../../constants/spotTypes';

interface TypeFilterProps {
  /** Undefined while loading. */
  pins: SpotPin[] | undefined;
  type: SpotType | null;
  onChange: (type: SpotType | null) => void;
}

export function TypeFilter({ pins, type: selectedType, onChange }: TypeFilterProps) {
  const { t } = useTranslation();
  return (
    <ChipRow>
      <Chip label={t('common.all')} count={pins?.length} isSelected={!selectedType} onPress={() => onChange(null)} />
      {SPOT_TYPES.map((type) => (
        <Chip
          key={type}
          label={t(`spots.types.${type}`)}
          icon={type}
          accent={SPOT_TYPE_ACCENTS[type]}
          count={pins?.filter((pin) => pin.type === type).length}
          isSelected={type === selectedType}
          onPress={() => onChange(type)}
        />
      ))}
    </ChipRow>
  );
}
