import { useState } from 'react';
import { useController, useWatch, type Control } from 'react-hook-form';
import { useTranslation } from 'react-i18next';
import { Keyboard, StyleSheet } from 'react-native';
import { useShopRules } from '../../../api/shopConfig';
import { usePinCheckQuery } from '../../../api/spots';
import { Button } from '../../../components/Button';
import { RowGroup } from '../../../components/Card';
import { FieldFrame } from '../../../components/FieldFrame';
import { ListRow } from '../../../components/ListRow';
import { Row } from '../../../components/Row';
import { spacing } from '../../../constants/theme';
import { formatPosition } from '../../../lib/geography';
import { hasErrorCode } from '../../../lib/ApiError';
import { useServices } from '../../../services/ServicesContext';
import type { SpotFormValues } from '../../../stores/spotDraft';
import { DuplicateWarning } from '../../shared/DuplicateWarning';
import { LocationNotice } from '../LocationNotice';
import { useUserPosition } from '../useUserPosition';
import { PositionPicker } from './PositionPicker';

export function PositionField({ control, spotId }: { control: Control<SpotFormValues>; spotId?: string }) {
  const { t } = useTranslation();
  const rules = useShopRules();
  const { MapView } = useServices();
  const location = useUserPosition();
  const [isPickerOpen, setIsPickerOpen] = useState(false);
  const [hasRequestedLocation, setHasRequestedLocation] = useState(false);
  const type = useWatch({ control, name: 'type' }) ?? undefined;
  const { field, fieldState } = useController({
    control,
    name: 'position',
    rules: { required: t('spots.form.positionRequired') },
  });
  const position = field.value;
  const pinCheck = usePinCheckQuery(position && { ...position, type, spotId });
  const isOutside = hasErrorCode(pinCheck.error, 'outside_turkiye');

  async function placePinAtUser() {
    setHasRequestedLocation(true);
    const { position: userPosition } = await location.locateUser();
    if (userPosition) field.onChange(userPosition);
  }

  function openPicker() {
    Keyboard.dismiss();
    setHasRequestedLocation(false);
    setIsPickerOpen(true);
  }

  return (
    <>
      <FieldFrame
        label={t('spots.form.position')}
        error={isOutside ? t('errors.outside_turkiye') : fieldState.error?.message}
      >
        {position && (
          <RowGroup>
            <ListRow
              icon="location"
              accent={isOutside ? 'accentCoral' : 'accentLime'}
              title={pinCheck.data?.province ?? t('spots.form.pinPlaced')}
              subtitle={formatPosition(position)}
            />
          </RowGroup>
        )}
        <Row gap={spacing.sm} style={styles.buttons}>
          {MapView && (
            <Button
              label={t(position ? 'spots.form.movePin' : 'spots.form.placePin')}
              icon="map-outline"
              variant="secondary"
              isCompact
              onPress={openPicker}
              style={styles.button}
            />
          )}
          <Button
            label={t('spots.form.useLocation')}
            icon="locate-outline"
            variant="secondary"
            isCompact
            isLoading={hasRequestedLocation && location.isLocating}
            onPress={() => void placePinAtUser()}
            style={styles.button}
          />
        </Row>
      </FieldFrame>
      {hasRequestedLocation && (
        <LocationNotice
          location={location}
          deniedMessage={t('spots.location.deniedInForm')}
          notFoundMessage={t('spots.location.notFoundInForm')}
        />
      )}
      <DuplicateWarning
        duplicates={pinCheck.data?.duplicates ?? []}
        message={t('spots.form.duplicateBody', { replace: rules })}
      />
      {isPickerOpen && MapView && (
        <PositionPicker
          MapView={MapView}
          type={type}
          initialPosition={position}
          onConfirm={field.onChange}
          onClose={() => setIsPickerOpen(false)}
        />
      )}
    </>
  );
}

const styles = StyleSheet.create({
  buttons: { flexWrap: 'wrap' },
  button: { flexGrow: 1 },
});
