import type { ReactNode } from 'react';
import { useTranslation } from 'react-i18next';
import { StyleSheet, View } from 'react-native';
import { useShopConfigQuery, useShopRules } from '../../api/shopConfig';
import { AppText } from '../../components/AppText';
import { RowGroup } from '../../components/Card';
import { Header } from '../../components/Header';
import { Screen } from '../../components/Screen';
import { ScrollBody } from '../../components/ScrollBody';
import { spacing } from '../../constants/theme';
import { OrderSteps } from './OrderSteps';
import { ProfileLinkRow } from './ProfileLinkRow';

/** The text is part of the app, so it is readable offline; the seller's name and the periods come from the server. */
function DocumentScreen({ name, introduction }: { name: 'privacy' | 'guide'; introduction?: ReactNode }) {
  const { t } = useTranslation();
  const rules = useShopRules();
  const tradeName = useShopConfigQuery().data?.seller?.tradeName ?? 'Rampa';
  const sections = t(`profile.${name}.sections`, { ...rules, returnObjects: true, tradeName });
  return (
    <Screen>
      <Header title={t(`profile.${name}.title`)} />
      <ScrollBody contentStyle={styles.content}>
        {introduction}
        {sections.map(({ heading, body }) => (
          <View key={heading} style={styles.section}>
            <AppText role="heading" variant="title3">
              {heading}
            </AppText>
            <AppText variant="bodyLarge" color="textSecondary" selectable>
              {body}
            </AppText>
          </View>
        ))}
        <RowGroup>
          <ProfileLinkRow screen="Contact" />
        </RowGroup>
      </ScrollBody>
    </Screen>
  );
}

export const PrivacyNoticeScreen = () => <DocumentScreen name="privacy" />;
export const TransactionGuideScreen = () => <DocumentScreen name="guide" introduction={<OrderSteps />} />;

const styles = StyleSheet.create({
  content: { gap: spacing.xl },
  section: { gap: spacing.sm },
});
