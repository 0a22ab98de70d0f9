import { useNavigation } from '@react-navigation/native';
import { useTranslation } from 'react-i18next';
import { StyleSheet, View } from 'react-native';
import { AppText } from '../../components/AppText';
import { Button } from '../../components/Button';
import { RowGroup } from '../../components/Card';
import { Row } from '../../components/Row';
import { spacing } from '../../constants/theme';
import type { DimensionName } from '../../lib/dimensions';
import { Sheet } from '../shared/Sheet';

interface SizeGuideSheetProps {
  isOpen: boolean;
  dimensionNames: DimensionName[];
  onClose: () => void;
}

export function SizeGuideSheet({ isOpen, dimensionNames, onClose }: SizeGuideSheetProps) {
  const { t } = useTranslation();
  const navigation = useNavigation();

  function openHelpMeChoose() {
    onClose();
    navigation.navigate('HelpMeChoose');
  }

  const footer = (
    <Button
      variant="secondary"
      icon="sparkles"
      label={t('catalog.sizeGuide.helpMeChoose')}
      onPress={openHelpMeChoose}
    />
  );
  return (
    <Sheet isOpen={isOpen} title={t('catalog.sizeGuide.title')} onClose={onClose} footer={footer}>
      {dimensionNames.map((name) => (
        <View key={name} style={styles.section}>
          <AppText role="heading" variant="rowLabel">
            {t(`catalog.dimensions.${name}`)}
          </AppText>
          <AppText color="textSecondary">{t(`catalog.sizeGuide.${name}.hint`)}</AppText>
          <RowGroup style={styles.table}>
            {t(`catalog.sizeGuide.${name}.rows`, { returnObjects: true }).map(({ size, use }) => (
              <Row key={size} accessible style={styles.row}>
                <AppText variant="label" style={styles.size}>
                  {size}
                </AppText>
                <AppText color="textSecondary" style={styles.use}>
                  {use}
                </AppText>
              </Row>
            ))}
          </RowGroup>
        </View>
      ))}
    </Sheet>
  );
}

const styles = StyleSheet.create({
  section: { gap: spacing.xs, marginBottom: spacing.xs },
  table: { marginTop: spacing.sm },
  row: { paddingVertical: 11 },
  size: { width: '34%' },
  use: { flex: 1 },
});
