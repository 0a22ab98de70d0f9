import { useTranslation } from 'react-i18next';
import { StyleSheet, View } from 'react-native';
import type { Schemas } from '../api/client';
import { ORDER_STATUS_STYLES } from '../constants/orderStyles';
import { colors, radii, spacing } from '../constants/theme';
import { formatDateTime } from '../i18n/dates';
import { useIsLargeText } from '../lib/useIsLargeText';
import { AppText } from './AppText';
import { Icon } from './Icon';

type OrderEvent = Schemas['OrderEvent'];
type OrderStatus = OrderEvent['status'];

interface OrderTimelineProps<Event> {
  order: { status: OrderStatus; timeline: Event[] };
  /** The line below an event; by default its note. */
  getEventDetail?: (event: Event) => string | null | undefined;
}

interface Step {
  name: OrderStatus | Exclude<OrderEvent['type'], 'status_changed'>;
  /** Absent for a step that is still to come. */
  at?: string;
  detail?: string | null;
}

const UPCOMING_STATUSES: Partial<Record<OrderStatus, OrderStatus[]>> = {
  pending_payment: ['preparing', 'shipped', 'delivered'],
  preparing: ['shipped', 'delivered'],
  shipped: ['delivered'],
};

function toSteps({ type, status, at }: OrderEvent, detail: Step['detail']): Step[] {
  const step = { name: type === 'status_changed' ? status : type, at, detail };
  // A cash order starts at `preparing` and has no event of its own for that status.
  return type === 'placed' && status === 'preparing' ? [step, { name: status, at }] : [step];
}

export function OrderTimeline<Event extends OrderEvent>({
  order,
  getEventDetail = (event) => event.note,
}: OrderTimelineProps<Event>) {
  const { t } = useTranslation();
  const isTimeBelow = useIsLargeText();
  const accentColor = colors[ORDER_STATUS_STYLES[order.status].accent];
  const pastSteps = order.timeline.flatMap((event) => toSteps(event, getEventDetail(event)));
  const upcomingSteps: Step[] = (UPCOMING_STATUSES[order.status] ?? []).map((name) => ({ name }));
  const steps = [...pastSteps, ...upcomingSteps];
  const latestIndex = pastSteps.length - 1;

  return (
    <View role="list">
      {steps.map(({ name, at, detail }, index) => {
        const isLatest = index === latestIndex;
        const isDone = index < latestIndex || (isLatest && upcomingSteps.length === 0);
        const time = (
          <AppText variant="caption" color="textMuted" style={styles.time}>
            {at ? formatDateTime(at) : t('orders.timeline.upcoming')}
          </AppText>
        );
        return (
          <View key={index} accessible role="listitem" style={styles.step}>
            <View style={styles.rail}>
              <View style={[styles.node, at && { borderColor: accentColor, borderWidth: isDone ? 10 : 5 }]} />
              {isDone && (
                <View style={styles.nodeIcon}>
                  <Icon name={name === 'cancelled' ? 'close' : 'checkmark'} size={13} color="onAccent" />
                </View>
              )}
              {index < steps.length - 1 && (
                <View style={[styles.connector, index < latestIndex && { backgroundColor: accentColor }]} />
              )}
            </View>
            <View style={[styles.texts, index < steps.length - 1 && styles.spacedTexts]}>
              <AppText
                variant={isLatest ? 'label' : 'body'}
                color={isLatest ? 'textPrimary' : at ? 'textSecondary' : 'textMuted'}
              >
                {t(`orders.timeline.${name}`)}
              </AppText>
              {isTimeBelow && time}
              {detail ? (
                <AppText variant="caption" color="textMuted">
                  {detail}
                </AppText>
              ) : null}
            </View>
            {!isTimeBelow && time}
          </View>
        );
      })}
    </View>
  );
}

const styles = StyleSheet.create({
  step: { flexDirection: 'row', gap: spacing.md },
  rail: { alignItems: 'center' },
  node: { width: 20, height: 20, borderRadius: radii.full, borderWidth: 2, borderColor: colors.borderStrong },
  nodeIcon: { position: 'absolute', width: 20, height: 20, alignItems: 'center', justifyContent: 'center' },
  connector: { flex: 1, width: 2, backgroundColor: colors.track },
  texts: { flex: 1 },
  spacedTexts: { paddingBottom: 15 },
  time: { paddingTop: 2 },
});
