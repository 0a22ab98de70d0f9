import DateTimePicker, { DateTimePickerAndroid } from '@react-native-community/datetimepicker';
import { format } from 'date-fns/format';
import { useEffect, useEffectEvent, useState } from 'react';
import { useTranslation } from 'react-i18next';
import { Button, Modal, Platform, Pressable, StyleSheet, View } from 'react-native';
import { colors, radii, spacing } from '../../constants/theme';
import type { DatePickerProps } from '../AppServices';

// The pickers work in the device's time zone. Noon stays on the same day across any daylight saving change.
const toDate = (day: string) => new Date(`${day}T12:00:00`);
const toDay = (date: Date) => format(date, 'yyyy-MM-dd');

/** Opens the system dialog once. The library's component reopens it, and resets the selection, on every render. */
function AndroidDatePicker({ day, onSelect, onDismiss }: DatePickerProps) {
  const openDialog = useEffectEvent(() =>
    DateTimePickerAndroid.open({
      value: toDate(day),
      onValueChange: (_event, date) => onSelect(toDay(date)),
      onDismiss,
    }),
  );
  useEffect(() => {
    openDialog();
    return () => void DateTimePickerAndroid.dismiss('date');
  }, []);
  return null;
}

/** The inline calendar also reports a turn of its month wheel as a change, so the choice is confirmed with a button. */
function IosDatePicker({ title, day, onSelect, onDismiss }: DatePickerProps) {
  const { t, i18n } = useTranslation();
  const [date, setDate] = useState(() => toDate(day));
  return (
    <Modal transparent animationType="fade" onRequestClose={onDismiss}>
      <View style={styles.backdrop}>
        <Pressable role="button" aria-label={t('common.cancel')} style={StyleSheet.absoluteFill} onPress={onDismiss} />
        <View style={styles.calendar}>
          <DateTimePicker
            aria-label={title}
            value={date}
            display="inline"
            themeVariant="dark"
            accentColor={colors.primary}
            locale={i18n.language}
            onValueChange={(_event, selectedDate) => setDate(selectedDate)}
          />
          <Button color={colors.primary} title={t('common.done')} onPress={() => onSelect(toDay(date))} />
        </View>
      </View>
    </Modal>
  );
}

export const NativeDatePicker = Platform.OS === 'android' ? AndroidDatePicker : IosDatePicker;

const styles = StyleSheet.create({
  backdrop: { flex: 1, alignItems: 'center', justifyContent: 'center', backgroundColor: colors.overlay },
  calendar: { gap: spacing.sm, padding: spacing.md, borderRadius: radii.hero, backgroundColor: colors.surfaceRaised },
});
