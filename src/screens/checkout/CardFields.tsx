import { useWatch, type UseFormReturn } from 'react-hook-form';
import { useTranslation } from 'react-i18next';
import { StyleSheet, View } from 'react-native';
import type { Order } from '../../api/orders';
import { useCurrentUser } from '../../api/session';
import { Card } from '../../components/Card';
import { FieldRow } from '../../components/FieldRow';
import { Footnote } from '../../components/Footnote';
import { SectionHeader } from '../../components/SectionHeader';
import { FormTextField } from '../../components/TextField';
import { EMAIL_INPUT_PROPS, NEXT_FIELD_PROPS } from '../../constants/inputProps';
import { detectCardBrand, formatCardNumber, formatExpiry } from '../../lib/paymentCard';
import { extractDigits } from '../../lib/text';
import { CardBrandMark } from './CardBrandMark';
import { CARD_RULES, type CardValues } from './cardValues';
import { useLeaveGuard } from './useLeaveGuard';

interface CardFieldsProps {
  form: UseFormReturn<CardValues>;
  lastPayment: Order['lastPayment'] | undefined;
}

export function CardFields({ form: { control, setFocus }, lastPayment }: CardFieldsProps) {
  const { t } = useTranslation();
  const [cardNumber, email] = useWatch({ control, name: ['cardNumber', 'email'] });
  const hasNoEmail = useCurrentUser()?.email === null;
  const isEmailShown = hasNoEmail || email !== '' || lastPayment?.failureReason === 'invalid_email';
  useLeaveGuard(cardNumber !== '', t('checkout.card.leaveBody'));

  return (
    <View>
      <SectionHeader title={t('checkout.card.title')} />
      <Card style={styles.card}>
        <FormTextField
          control={control}
          name="cardNumber"
          rules={CARD_RULES.cardNumber}
          label={t('checkout.card.number')}
          placeholder="0000 0000 0000 0000"
          formatText={formatCardNumber}
          inputMode="numeric"
          autoComplete="cc-number"
          maxFontSizeMultiplier={1.2}
          {...NEXT_FIELD_PROPS}
          onSubmitEditing={() => setFocus('expiry')}
          trailing={<CardBrandMark brand={detectCardBrand(cardNumber)} />}
        />
        <FieldRow>
          <FormTextField
            control={control}
            name="expiry"
            rules={CARD_RULES.expiry}
            label={t('checkout.card.expiry')}
            placeholder={t('checkout.card.expiryPlaceholder')}
            formatText={formatExpiry}
            inputMode="numeric"
            autoComplete="cc-exp"
            {...NEXT_FIELD_PROPS}
            onSubmitEditing={() => setFocus('cvc')}
          />
          <FormTextField
            control={control}
            name="cvc"
            rules={CARD_RULES.cvc}
            label={t('checkout.card.cvc')}
            placeholder="CVC"
            formatText={extractDigits}
            maxLength={4}
            inputMode="numeric"
            autoComplete="cc-csc"
            {...NEXT_FIELD_PROPS}
            onSubmitEditing={() => setFocus('cardHolderName')}
          />
        </FieldRow>
        <FormTextField
          control={control}
          name="cardHolderName"
          rules={CARD_RULES.cardHolderName}
          label={t('checkout.card.holderName')}
          maxLength={100}
          autoCapitalize="words"
          autoComplete="cc-name"
          autoCorrect={false}
        />
        {isEmailShown && (
          <FormTextField
            control={control}
            name="email"
            rules={CARD_RULES.email}
            label={t('checkout.card.email')}
            hint={t('checkout.card.emailHint')}
            {...EMAIL_INPUT_PROPS}
          />
        )}
        <Footnote icon="lock-closed-outline" text={t('checkout.card.notStored')} />
      </Card>
    </View>
  );
}

const styles = StyleSheet.create({
  card: { padding: 14 },
});
