import { useNavigation } from '@react-navigation/native';
import { useTranslation } from 'react-i18next';
import { StyleSheet, useWindowDimensions, View } from 'react-native';
import type { Overview } from '../../api/reports';
import { AnimatedPressable } from '../../components/AnimatedPressable';
import { AppText } from '../../components/AppText';
import { cardStyle } from '../../components/Card';
import type { IconName } from '../../components/Icon';
import { IconCircle } from '../../components/IconCircle';
import { Row } from '../../components/Row';
import { SectionHeader } from '../../components/SectionHeader';
import { Tag } from '../../components/Tag';
import { spacing, type AccentName } from '../../constants/theme';
import { formatInteger } from '../../lib/money';

// Fits the longest one-word label, so larger text gives fewer columns instead of a broken word.
const MIN_TILE_WIDTH = 100;

interface TaskTileProps {
  label: string;
  count: number;
  icon: IconName;
  accent: AccentName;
  /** The part of `count` that is most pressing, such as "1 failed". */
  warning?: string;
  onPress: () => void;
}

function TaskTile({ label, count, icon, accent, warning, onPress }: TaskTileProps) {
  const { fontScale } = useWindowDimensions();
  const hasTasks = count > 0;
  return (
    <AnimatedPressable
      aria-label={[`${label}: ${count}`, warning].filter(Boolean).join(', ')}
      onPress={onPress}
      style={[cardStyle, styles.tile, { flexBasis: MIN_TILE_WIDTH * fontScale }]}
    >
      <Row gap={spacing.xs}>
        <AppText
          variant="title1"
          color={hasTasks ? 'textPrimary' : 'textMuted'}
          numberOfLines={1}
          adjustsFontSizeToFit
          style={styles.count}
        >
          {formatInteger(count)}
        </AppText>
        <IconCircle icon={icon} accent={hasTasks ? accent : 'textSecondary'} size={30} />
      </Row>
      <AppText variant="caption" color={hasTasks ? 'textSecondary' : 'textMuted'}>
        {label}
      </AppText>
      {warning ? (
        <AppText variant="tagLabel" color="accentCoral">
          {warning}
        </AppText>
      ) : null}
    </AnimatedPressable>
  );
}

export function TaskGrid({ taskCounts }: { taskCounts: Overview['taskCounts'] }) {
  const { t } = useTranslation();
  const navigation = useNavigation();
  const { awaitedTransfers, unknownCharges, failedRefunds, manualRefunds, pendingSpots, spotReports } = taskCounts;
  const hasOnlySpotReports = pendingSpots === 0 && spotReports > 0;

  return (
    <View>
      <SectionHeader title={t('staff.tasks.title')}>
        {Object.values(taskCounts).every((count) => count === 0) && (
          <Tag label={t('staff.tasks.none')} icon="checkmark-circle" accent="accentLime" />
        )}
      </SectionHeader>
      <View style={styles.grid}>
        <TaskTile
          label={t('staff.tasks.toShip')}
          count={taskCounts.ordersToShip}
          icon="cube"
          accent="accentViolet"
          onPress={() => navigation.navigate('StaffOrders', { filter: 'preparing' })}
        />
        <TaskTile
          label={t(unknownCharges > 0 ? 'staff.tasks.payments' : 'staff.tasks.transfers')}
          count={awaitedTransfers + unknownCharges}
          warning={unknownCharges > 0 ? t('staff.tasks.unknownCharges', { unknownCharges }) : undefined}
          icon="time"
          accent="accentMustard"
          onPress={() => navigation.navigate('StaffOrders', { filter: 'pending_payment' })}
        />
        <TaskTile
          label={t('staff.tasks.lowStock')}
          count={taskCounts.lowStockProducts}
          icon="trending-down"
          accent="accentPink"
          onPress={() => navigation.navigate('StaffProducts', { filter: 'low_stock' })}
        />
        <TaskTile
          label={t('staff.tasks.returns')}
          count={taskCounts.requestedReturns}
          icon="arrow-undo"
          accent="accentBlue"
          onPress={() => navigation.navigate('StaffOrders', { filter: 'returns' })}
        />
        <TaskTile
          label={t('staff.tasks.refunds')}
          count={failedRefunds + manualRefunds}
          warning={failedRefunds > 0 ? t('staff.tasks.failedRefunds', { failedRefunds }) : undefined}
          icon="cash"
          accent="accentCoral"
          onPress={() => navigation.navigate('StaffOrders', { filter: 'refunds' })}
        />
        <TaskTile
          label={t('staff.tasks.spots')}
          count={pendingSpots + spotReports}
          warning={spotReports > 0 ? t('staff.tasks.spotReports', { spotReports }) : undefined}
          icon="location"
          accent="accentLime"
          onPress={() => navigation.navigate('StaffSpots', { filter: hasOnlySpotReports ? 'reports' : 'pending' })}
        />
      </View>
    </View>
  );
}

const styles = StyleSheet.create({
  grid: { flexDirection: 'row', flexWrap: 'wrap', gap: spacing.sm },
  tile: { flexGrow: 1, gap: 2, paddingVertical: spacing.md, paddingHorizontal: 10 },
  count: { flex: 1, marginBottom: spacing.xs },
});
