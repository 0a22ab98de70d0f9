import { useMutation } from '@tanstack/react-query';
import { useState } from 'react';
import { useTranslation } from 'react-i18next';
import { downloadOrdersCsv, useOrderCountQuery, type DayRange } from '../../api/reports';
import { ActionBar } from '../../components/ActionBar';
import { AppText } from '../../components/AppText';
import { Button } from '../../components/Button';
import { RowGroup } from '../../components/Card';
import { Chip, ChipRow } from '../../components/Chip';
import { DateField } from '../../components/DateField';
import { FieldError } from '../../components/FieldFrame';
import { FieldRow } from '../../components/FieldRow';
import { Header } from '../../components/Header';
import { ListRow } from '../../components/ListRow';
import { RetryNotice } from '../../components/RetryNotice';
import { Screen } from '../../components/Screen';
import { ScrollBody } from '../../components/ScrollBody';
import { formatDate, getShopDayStart, toShopDay } from '../../i18n/dates';
import { useServices } from '../../services/ServicesContext';
import { createPresetRanges, findRangeProblem, PRESET_NAMES } from './exportRanges';

const getFileName = ({ from, to }: DayRange) => `rampa-siparisler-${from}-${to}.csv`;

const formatRange = ({ from, to }: DayRange) =>
  `${formatDate(getShopDayStart(from))} – ${formatDate(getShopDayStart(to))}`;

export function StaffExportScreen() {
  const { t } = useTranslation();
  const { shareFile } = useServices();
  const [presetRanges] = useState(() => createPresetRanges(toShopDay(new Date())));
  const [range, setRange] = useState(presetRanges.thisMonth);
  const rangeProblem = findRangeProblem(range);
  const countQuery = useOrderCountQuery(range, { enabled: !rangeProblem });
  const orderCount = countQuery.data?.orderCount;

  const shareMutation = useMutation({
    mutationFn: async () =>
      shareFile({ name: getFileName(range), mimeType: 'text/csv', content: await downloadOrdersCsv(range) }),
  });

  return (
    <Screen>
      <Header title={t('staff.export.title')} />
      <ChipRow>
        {PRESET_NAMES.map((name) => (
          <Chip
            key={name}
            label={t(`staff.export.presets.${name}`)}
            isSelected={range === presetRanges[name]}
            onPress={() => setRange(presetRanges[name])}
          />
        ))}
      </ChipRow>
      <ScrollBody>
        <FieldRow>
          <DateField label={t('staff.firstDay')} day={range.from} onChange={(from) => setRange({ ...range, from })} />
          <DateField label={t('staff.lastDay')} day={range.to} onChange={(to) => setRange({ ...range, to })} />
        </FieldRow>
        {rangeProblem && <FieldError message={t(`errors.${rangeProblem}`)} />}
        {countQuery.isLoadingError && (
          <RetryNotice error={countQuery.error} onRetry={() => void countQuery.refetch()} />
        )}
        {!rangeProblem && !countQuery.isLoadingError && (
          <RowGroup>
            <ListRow
              icon="document-text"
              accent={orderCount ? 'accentLime' : 'textSecondary'}
              title={orderCount === undefined ? t('common.loading') : t('staff.orderCount', { count: orderCount })}
              subtitle={orderCount === 0 ? t('staff.export.empty') : formatRange(range)}
            />
          </RowGroup>
        )}
        <AppText color="textMuted">{t('staff.export.contents')}</AppText>
      </ScrollBody>
      <ActionBar>
        <Button
          label={t('staff.export.share')}
          icon="share-outline"
          isDisabled={!orderCount}
          isLoading={shareMutation.isPending}
          onPress={shareMutation.mutate}
        />
      </ActionBar>
    </Screen>
  );
}
