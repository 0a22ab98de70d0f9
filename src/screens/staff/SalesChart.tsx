import { useState } from 'react';
import { useTranslation } from 'react-i18next';
import { StyleSheet, View, type GestureResponderEvent } from 'react-native';
import type { SalesReport } from '../../api/reports';
import { AppText } from '../../components/AppText';
import { Divider } from '../../components/Card';
import { Row } from '../../components/Row';
import { ValueRow } from '../../components/ValueRow';
import { colors, spacing } from '../../constants/theme';
import { formatShopTime, getShopDayStart } from '../../i18n/dates';
import { formatKurus } from '../../lib/money';

const CHART_HEIGHT = 104;
const MIN_BAR_HEIGHT = 3;
const DAYS_IN_WEEK = 7;
const ADJUST_ACTIONS = [{ name: 'increment' }, { name: 'decrement' }];

const formatDay = (day: string, pattern: string) => formatShopTime(getShopDayStart(day), pattern);

/** A week names each day; a longer period names its first, middle and last. */
function DayAxis({ days }: { days: SalesReport['days'] }) {
  const isWeek = days.length <= DAYS_IN_WEEK;
  const namedIndexes = [0, Math.floor(days.length / 2), days.length - 1];
  const namedDays = days.filter((_day, index) => isWeek || namedIndexes.includes(index));

  return (
    <Row aria-hidden gap={spacing.sm} style={styles.axis}>
      {namedDays.map(({ date }) => (
        <AppText key={date} variant="tabLabel" color="textMuted" align="center" style={isWeek && styles.weekday}>
          {formatDay(date, isWeek ? 'EEE' : 'd MMM')}
        </AppText>
      ))}
    </Row>
  );
}

/** One bar a day. The whole chart is a single touch target, because 30 bars are each too narrow for a finger. */
export function SalesChart({ days }: { days: SalesReport['days'] }) {
  const { t } = useTranslation();
  const [selectedIndex, setSelectedIndex] = useState(days.length - 1);
  const [chartWidth, setChartWidth] = useState(1);
  const selectedDay = days[selectedIndex];
  if (!selectedDay) return null;

  const maxSalesKurus = Math.max(1, ...days.map((day) => day.salesKurus));
  const dayText = `${formatDay(selectedDay.date, 'd MMMM')} · ${t('staff.orderCount', { count: selectedDay.orderCount })}`;
  const amountText = formatKurus(selectedDay.salesKurus);

  const selectDay = (index: number) => setSelectedIndex(Math.min(Math.max(index, 0), days.length - 1));
  const selectTouchedDay = ({ nativeEvent }: GestureResponderEvent) =>
    selectDay(Math.floor((nativeEvent.locationX / chartWidth) * days.length));

  return (
    <>
      <View
        accessible
        // iOS gives the adjustable trait only for `accessibilityRole`, not for role="slider".
        accessibilityRole="adjustable"
        aria-label={t('staff.sales.chart')}
        aria-valuemin={0}
        aria-valuemax={days.length - 1}
        aria-valuenow={selectedIndex}
        aria-valuetext={`${dayText}, ${amountText}`}
        accessibilityActions={ADJUST_ACTIONS}
        onAccessibilityAction={({ nativeEvent }) =>
          selectDay(selectedIndex + (nativeEvent.actionName === 'increment' ? 1 : -1))
        }
        onLayout={({ nativeEvent }) => setChartWidth(nativeEvent.layout.width)}
        onStartShouldSetResponder={() => true}
        onResponderGrant={selectTouchedDay}
        onResponderMove={selectTouchedDay}
        style={[styles.chart, { gap: days.length <= DAYS_IN_WEEK ? spacing.sm : 3 }]}
      >
        {days.map(({ date, salesKurus }, index) => (
          <View key={date} style={styles.column}>
            <View
              style={[
                styles.bar,
                { height: Math.max(MIN_BAR_HEIGHT, (salesKurus / maxSalesKurus) * CHART_HEIGHT) },
                salesKurus > 0 && styles.barWithSales,
                index === selectedIndex && styles.selectedBar,
              ]}
            />
          </View>
        ))}
      </View>
      <DayAxis days={days} />
      <Divider />
      <ValueRow label={dayText} value={amountText} />
    </>
  );
}

const styles = StyleSheet.create({
  chart: { height: CHART_HEIGHT, flexDirection: 'row' },
  column: {
    flex: 1,
    justifyContent: 'flex-end',
    overflow: 'hidden',
    borderRadius: spacing.sm,
    backgroundColor: colors.surfaceRaised,
    pointerEvents: 'none',
  },
  bar: { borderRadius: spacing.sm, backgroundColor: colors.track },
  barWithSales: { backgroundColor: colors.accentViolet },
  selectedBar: { backgroundColor: colors.textPrimary },
  axis: { marginTop: -spacing.xs, justifyContent: 'space-between' },
  weekday: { flex: 1 },
});
