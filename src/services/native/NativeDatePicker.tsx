import DateTimePicker, { type DateTimePickerEvent } from '@react-native-community/datetimepicker';
import { format } from 'date-fns/format';
import { useTranslation } from 'react-i18next';
import { Modal, Platform, Pressable, StyleSheet, View } from 'react-native';
import { colors, radii, spacing } from '../../constants/theme';
import type { DatePickerProps } from '../AppServices';

export function NativeDatePicker({ title, day, onSelect, onDismiss }: DatePickerProps) {
  const { t, i18n } = useTranslation();
  const value = new Date(`${day}T12:00:00`);

  function handleChange(event: DateTimePickerEvent, date?: Date) {
    if (event.type === 'set' && date) onSelect(format(date, 'yyyy-MM-dd'));
    else onDismiss();
  }

  // Android presents its own dialog; iOS renders an inline calendar that needs one around it.
  if (Platform.OS === 'android') return <DateTimePicker value={value} onChange={handleChange} />;
  return (
    <Modal transparent animationType="fade" onRequestClose={onDismiss}>
      <View style={styles.backdrop}>
        <Pressable
          role="button"
          aria-label={t('common.done')}
          style={StyleSheet.absoluteFill}
          onPress={() => onSelect(day)}
        />
        <View style={styles.calendar}>
          <DateTimePicker
            aria-label={title}
            value={value}
            display="inline"
            themeVariant="dark"
            accentColor={colors.primary}
            locale={i18n.language}
            onChange={handleChange}
          />
        </View>
      </View>
    </Modal>
  );
}

const styles = StyleSheet.create({
  backdrop: { flex: 1, alignItems: 'center', justifyContent: 'center', backgroundColor: colors.overlay },
  calendar: { padding: spacing.sm, borderRadius: radii.hero, backgroundColor: colors.surfaceRaised },
});
