import { useTranslation } from 'react-i18next';
import { StyleSheet, View } from 'react-native';
import type { BoardPart, Setup, Slot } from '../../api/builder';
import type { Schemas } from '../../api/client';
import { AnimatedPressable } from '../../components/AnimatedPressable';
import { RowGroup } from '../../components/Card';
import { Footnote } from '../../components/Footnote';
import { IconButton } from '../../components/IconButton';
import { ListRow, rowStyle } from '../../components/ListRow';
import { Notice } from '../../components/Notice';
import { RemoteImage } from '../../components/RemoteImage';
import { Row } from '../../components/Row';
import { ScrollBody } from '../../components/ScrollBody';
import { SectionHeader } from '../../components/SectionHeader';
import { SwitchRow } from '../../components/SwitchRow';
import { Tag } from '../../components/Tag';
import { radii, spacing } from '../../constants/theme';
import { formatInches } from '../../lib/dimensions';
import { formatKurus } from '../../lib/money';
import { openStep, selectPart, setHardwareIncluded, SLOTS, useBuilderDraftStore } from '../../stores/builderDraft';
import { FitTag } from './FitTag';
import { SLOT_ICONS } from './slotIcons';
import { PartSummary } from './PartSummary';
import { SetupPreview } from './SetupPreview';
import { StepIndicator } from './StepIndicator';

export function ReviewStep({ setup }: { setup: Setup }) {
  const { t } = useTranslation();
  return (
    <ScrollBody contentStyle={styles.content}>
      <SetupPreview setup={setup} />
      <StepIndicator step="review" setup={setup} />
      {setup.unavailableVariantIds.length > 0 && <Notice tone="warning" title={t('builder.partsUnavailable')} />}
      <View>
        <SectionHeader title={t('builder.reviewTitle')} />
        <RowGroup>
          {SLOTS.map((slot) => (
            <SlotRow key={slot} slot={slot} part={setup.parts.find((part) => part.slot === slot)} />
          ))}
        </RowGroup>
      </View>
      {setup.hardware.length > 0 && (
        <View>
          <SectionHeader title={t('builder.hardwareTitle')} />
          <RowGroup>
            {setup.hardware.map((hardware) => (
              <HardwareRow key={hardware.kind} hardware={hardware} />
            ))}
          </RowGroup>
        </View>
      )}
      <Footnote icon="construct-outline" text={t('builder.separateParts')} />
    </ScrollBody>
  );
}

function SlotRow({ slot, part }: { slot: Slot; part?: BoardPart }) {
  const { t } = useTranslation();
  const name = t(`builder.parts.${slot}`);
  if (!part) {
    return (
      <ListRow icon={SLOT_ICONS[slot]} title={name} subtitle={t('builder.notChosen')} onPress={() => openStep(slot)} />
    );
  }

  const isSoldOut = part.stock === 0;
  return (
    <Row gap={0}>
      <AnimatedPressable onPress={() => openStep(slot)} style={[rowStyle, styles.part]}>
        <PartSummary
          part={part}
          tag={isSoldOut ? <Tag label={t('builder.soldOut')} accent="accentCoral" /> : <FitTag part={part} />}
          reason={isSoldOut ? t('builder.soldOutHint') : t(`builder.fitReasons.${part.fit.reason}`)}
        />
      </AnimatedPressable>
      <IconButton
        icon="close"
        variant="plain"
        color="textMuted"
        label={t('builder.removePart', { part: name })}
        onPress={() => selectPart(slot, undefined)}
        style={styles.remove}
      />
    </Row>
  );
}

function HardwareRow({ hardware: { kind, part, minSizeMils } }: { hardware: Schemas['SetupHardware'] }) {
  const { t } = useTranslation();
  const isOmitted = useBuilderDraftStore((draft) => draft.omittedHardware.includes(kind));
  const name = t(`builder.parts.${kind}`);
  if (!part) {
    return (
      <ListRow
        icon="hardware"
        accent="accentMustard"
        title={t('builder.hardwareMissing', { part: name })}
        subtitle={t('builder.hardwareMissingHint', { size: formatInches(minSizeMils) })}
      />
    );
  }
  return (
    <SwitchRow
      leading={<RemoteImage image={part.image} size="small" style={styles.hardwareImage} />}
      title={`${name} · ${formatKurus(part.priceKurus)}`}
      subtitle={`${part.label} · ${t(`builder.hardwareReasons.${kind}`)}`}
      isOn={!isOmitted}
      onChange={(isOn) => setHardwareIncluded(kind, isOn)}
    />
  );
}

const styles = StyleSheet.create({
  content: { gap: 14, paddingTop: spacing.xs },
  part: { flex: 1, paddingVertical: spacing.md },
  remove: { marginRight: -spacing.md },
  hardwareImage: { width: 52, height: 52, borderRadius: radii.small },
});
