import { Fragment } from 'react';
import { useTranslation } from 'react-i18next';
import { StyleSheet, View } from 'react-native';
import type { Setup } from '../../api/builder';
import { AnimatedPressable } from '../../components/AnimatedPressable';
import { AppText } from '../../components/AppText';
import { Icon } from '../../components/Icon';
import { colors, MIN_TOUCH_SIZE, radii, spacing } from '../../constants/theme';
import { openStep, SLOTS, type BuilderStep } from '../../stores/builderDraft';
import { SLOT_ICONS } from './slotIcons';

export function StepIndicator({ step, setup }: { step: BuilderStep; setup: Setup }) {
  const { t } = useTranslation();
  return (
    <View role="tablist" style={styles.steps}>
      {SLOTS.map((slot, index) => {
        const part = setup.parts.find((candidate) => candidate.slot === slot);
        const isCurrent = slot === step;
        const isConflicting = part && (part.stock === 0 || part.fit.level === 'mismatch');
        const name = t(`builder.parts.${slot}`);
        return (
          <Fragment key={slot}>
            <AnimatedPressable
              role="tab"
              aria-label={part ? t('builder.stepChosen', { part: name }) : name}
              aria-selected={isCurrent}
              onPress={() => openStep(slot)}
              style={styles.step}
            >
              <View style={[styles.circle, part && styles.chosenCircle, isCurrent && styles.currentCircle]}>
                <Icon
                  name={SLOT_ICONS[slot]}
                  size={24}
                  color={isCurrent ? 'onAccent' : part ? 'textPrimary' : 'textMuted'}
                />
                {part && !isCurrent && (
                  <View style={[styles.badge, isConflicting && styles.conflictBadge]}>
                    <Icon name={isConflicting ? 'alert' : 'checkmark'} size={12} color="onAccent" />
                  </View>
                )}
              </View>
              <View style={styles.label}>
                <AppText
                  variant="tagLabel"
                  color={part || isCurrent ? 'textPrimary' : 'textMuted'}
                  align="center"
                  numberOfLines={1}
                  maxFontSizeMultiplier={1.1}
                >
                  {name}
                </AppText>
              </View>
            </AnimatedPressable>
            {index < SLOTS.length - 1 && (
              <View style={[styles.connector, part && !isCurrent && styles.completedConnector]} />
            )}
          </Fragment>
        );
      })}
    </View>
  );
}

const styles = StyleSheet.create({
  steps: { flexDirection: 'row', paddingHorizontal: 13 },
  step: { width: MIN_TOUCH_SIZE, alignItems: 'center', gap: spacing.xs },
  circle: {
    width: MIN_TOUCH_SIZE,
    height: MIN_TOUCH_SIZE,
    alignItems: 'center',
    justifyContent: 'center',
    borderRadius: radii.full,
    borderWidth: 1,
    borderColor: colors.border,
    backgroundColor: colors.surface,
  },
  chosenCircle: { backgroundColor: colors.surfaceRaised },
  currentCircle: { backgroundColor: colors.textPrimary },
  badge: {
    position: 'absolute',
    top: -5,
    right: -6,
    width: 22,
    height: 22,
    alignItems: 'center',
    justifyContent: 'center',
    borderRadius: radii.full,
    borderWidth: 2,
    borderColor: colors.background,
    backgroundColor: colors.accentLime,
  },
  conflictBadge: { backgroundColor: colors.accentCoral },
  label: { width: 72 },
  connector: { flex: 1, height: 2, marginTop: 21, marginHorizontal: 4, borderRadius: 1, backgroundColor: colors.track },
  completedConnector: { backgroundColor: colors.accentLime },
});
