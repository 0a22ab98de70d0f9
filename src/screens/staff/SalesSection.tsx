import { useState } from 'react';
import { useTranslation } from 'react-i18next';
import { StyleSheet, View } from 'react-native';
import { useSalesReportQuery, type SalesPeriod, type SalesReport } from '../../api/reports';
import { AppText } from '../../components/AppText';
import { Card } from '../../components/Card';
import { SectionHeader } from '../../components/SectionHeader';
import { SegmentedControl } from '../../components/SegmentedControl';
import { spacing } from '../../constants/theme';
import { formatKurus } from '../../lib/money';
import { SectionFallback } from '../shared/SectionFallback';
import { BestSellers } from './BestSellers';
import { SalesChart } from './SalesChart';

const PERIODS = ['7', '30'] as const;

function SalesCard({ report }: { report: SalesReport }) {
  const { t } = useTranslation();
  const { salesKurus, orderCount, averageOrderKurus, days } = report;

  return (
    <Card>
      <View>
        <AppText variant="priceLarge" style={styles.total}>
          {formatKurus(salesKurus)}
        </AppText>
        <AppText color="textMuted">
          {orderCount === 0
            ? t('staff.sales.empty')
            : t('staff.sales.summary', { count: orderCount, average: formatKurus(averageOrderKurus) })}
        </AppText>
      </View>
      <SalesChart key={days.length} days={days} />
    </Card>
  );
}

export function SalesSection() {
  const { t } = useTranslation();
  const [period, setPeriod] = useState<SalesPeriod>('7');
  const reportQuery = useSalesReportQuery(period);
  const { data: report, isPlaceholderData } = reportQuery;
  const segments = PERIODS.map((value) => ({ value, label: t('staff.sales.period', { dayCount: value }) }));

  return (
    <View style={styles.section}>
      <SectionHeader title={t('staff.sales.title')}>
        <View style={styles.periodControl}>
          <SegmentedControl segments={segments} value={period} onChange={setPeriod} />
        </View>
      </SectionHeader>
      {report ? (
        <View style={[styles.section, isPlaceholderData && styles.outdated]}>
          <SalesCard report={report} />
          <BestSellers products={report.bestSellers} />
        </View>
      ) : (
        <SectionFallback query={reportQuery} height={280} />
      )}
    </View>
  );
}

const styles = StyleSheet.create({
  section: { gap: spacing.sm },
  periodControl: { width: 176 },
  outdated: { opacity: 0.5 },
  total: { fontSize: 28, lineHeight: 36 },
});
