import { useNavigation } from '@react-navigation/native';
import { useTranslation } from 'react-i18next';
import { StyleSheet, View } from 'react-native';
import { getSetupParams, useSpotSuggestionQuery } from '../../api/builder';
import { useIsOffline } from '../../api/connectivity';
import { AppText } from '../../components/AppText';
import { BoardPreview } from '../../components/BoardPreview';
import { Button } from '../../components/Button';
import { cardStyle } from '../../components/Card';
import { Row } from '../../components/Row';
import { SectionHeader } from '../../components/SectionHeader';
import { radii, spacing } from '../../constants/theme';
import { formatKurus } from '../../lib/money';
import { SectionFallback } from './SectionFallback';

/** "A board for this spot", with its heading. Renders nothing when the stock holds no set-up, or offline. */
export function SuggestedSetupCard({ spotId }: { spotId: string }) {
  const { t } = useTranslation();
  const navigation = useNavigation();
  const isOffline = useIsOffline();
  const suggestionQuery = useSpotSuggestionQuery(spotId);
  const { data } = suggestionQuery;

  if (!data) return isOffline ? null : <SectionFallback query={suggestionQuery} height={330} />;
  if (!data.suggestion) return null;

  const { setup, terrain, areWheelsIdeal } = data.suggestion;
  return (
    <View>
      <SectionHeader title={t('builder.spotTitle')} />
      <View style={[cardStyle, styles.card]}>
        <BoardPreview parts={setup.parts} isCompact style={styles.preview} />
        <View style={styles.details}>
          <AppText color="textSecondary">{t(`builder.wheelReasons.${areWheelsIdeal ? terrain : 'nearest'}`)}</AppText>
          <Row style={styles.summary}>
            <View>
              <AppText variant="caption" color="textMuted">
                {t('builder.total', { count: setup.cartVariantIds.length })}
              </AppText>
              <AppText variant="priceLarge">{formatKurus(setup.totalKurus)}</AppText>
            </View>
            <Button
              label={t('builder.viewSetup')}
              variant="secondary"
              trailingIcon="arrow-forward"
              isCompact
              onPress={() => navigation.navigate('Builder', getSetupParams(setup))}
            />
          </Row>
        </View>
      </View>
    </View>
  );
}

const styles = StyleSheet.create({
  card: { padding: 6 },
  preview: { borderRadius: radii.thumbnail },
  details: { gap: spacing.md, padding: 10, paddingTop: spacing.md },
  summary: { flexWrap: 'wrap', justifyContent: 'space-between' },
});
