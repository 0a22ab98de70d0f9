import { useTranslation } from 'react-i18next';
import { StyleSheet, View } from 'react-native';
import type { StaffBanner } from '../../api/staffBanners';
import { AnimatedPressable } from '../../components/AnimatedPressable';
import { AppText } from '../../components/AppText';
import { BannerCard } from '../../components/BannerCard';
import { cardStyle } from '../../components/Card';
import { Icon } from '../../components/Icon';
import { IconButton } from '../../components/IconButton';
import { Row } from '../../components/Row';
import { Tag } from '../../components/Tag';
import { colors, radii, spacing } from '../../constants/theme';
import { formatDate } from '../../i18n/dates';

const STATUS_ACCENTS = {
  live: 'accentLime',
  scheduled: 'accentBlue',
  ended: 'textSecondary',
  target_unpublished: 'accentMustard',
} as const;

interface BannerListItemProps {
  banner: StaffBanner;
  canMoveUp: boolean;
  canMoveDown: boolean;
  onMove: (offset: -1 | 1) => void;
  onEdit: () => void;
}

export function BannerListItem({ banner, canMoveUp, canMoveDown, onMove, onEdit }: BannerListItemProps) {
  const { t } = useTranslation();
  const { title, status, startsAt, endsAt } = banner;

  return (
    <View style={[cardStyle, styles.card]}>
      <AnimatedPressable aria-label={t('staffBanners.edit', { title })} onPress={onEdit}>
        <BannerCard {...banner} />
        <View style={styles.editMark}>
          <Icon name="create-outline" size={16} />
        </View>
      </AnimatedPressable>
      <Row gap={spacing.sm} style={styles.footer}>
        <View style={styles.details}>
          <Tag label={t(`staffBanners.statuses.${status}`)} accent={STATUS_ACCENTS[status]} />
          <AppText variant="caption" color="textMuted">
            {endsAt
              ? `${formatDate(startsAt)} – ${formatDate(endsAt)}`
              : t('staffBanners.since', { date: formatDate(startsAt) })}
          </AppText>
        </View>
        <IconButton
          icon="arrow-up"
          variant="raised"
          label={t('staffBanners.moveUp', { title })}
          isDisabled={!canMoveUp}
          onPress={() => onMove(-1)}
        />
        <IconButton
          icon="arrow-down"
          variant="raised"
          label={t('staffBanners.moveDown', { title })}
          isDisabled={!canMoveDown}
          onPress={() => onMove(1)}
        />
      </Row>
    </View>
  );
}

const styles = StyleSheet.create({
  card: { borderRadius: radii.hero },
  editMark: {
    position: 'absolute',
    top: spacing.md,
    right: spacing.md,
    padding: 9,
    borderRadius: radii.full,
    backgroundColor: colors.overlay,
  },
  footer: { paddingVertical: 10, paddingHorizontal: 14 },
  details: { flex: 1, alignItems: 'flex-start', gap: spacing.xs },
});
