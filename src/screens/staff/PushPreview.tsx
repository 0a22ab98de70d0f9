import { Image } from 'expo-image';
import { useTranslation } from 'react-i18next';
import { StyleSheet, View } from 'react-native';
import appIcon from '../../../assets/brand/app-icon-small.png';
import { AppText } from '../../components/AppText';
import { FieldFrame } from '../../components/FieldFrame';
import { Row } from '../../components/Row';
import { colors, radii, spacing } from '../../constants/theme';

/** The campaign as a phone's lock screen shows it. */
export function PushPreview({ title, body }: { title: string; body: string }) {
  const { t } = useTranslation();
  return (
    <FieldFrame label={t('staff.campaigns.preview')}>
      <Row style={styles.push}>
        <Image source={appIcon} accessibilityLabel="" style={styles.icon} />
        <View style={styles.texts}>
          <Row gap={spacing.sm}>
            <AppText variant="label" color={title ? 'textPrimary' : 'textMuted'} numberOfLines={1} style={styles.texts}>
              {title || t('staff.campaigns.previewTitle')}
            </AppText>
            <AppText variant="caption" color="textMuted">
              {t('staff.campaigns.previewTime')}
            </AppText>
          </Row>
          <AppText color={body ? 'textSecondary' : 'textMuted'} numberOfLines={4}>
            {body || t('staff.campaigns.previewBody')}
          </AppText>
        </View>
      </Row>
    </FieldFrame>
  );
}

const styles = StyleSheet.create({
  push: { padding: 14, borderRadius: radii.card, backgroundColor: colors.surfaceRaised },
  icon: { width: 38, height: 38, borderRadius: 9 },
  texts: { flex: 1 },
});
