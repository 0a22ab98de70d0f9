import { useState } from 'react';
import { formatShopTime, getShopDayStart, toShopDay } from '../i18n/dates';
import { useServices } from '../services/ServicesContext';
import type { FieldProps } from './FieldFrame';
import { PickerField } from './PickerField';

interface DateFieldProps extends FieldProps {
  /** A calendar day, as "2027-01-10". */
  day: string | null;
  onChange: (day: string) => void;
  placeholder?: string;
}

export function DateField({ day, onChange, ...fieldProps }: DateFieldProps) {
  const { DatePicker } = useServices();
  const [isOpen, setIsOpen] = useState(false);

  function selectDay(selectedDay: string) {
    setIsOpen(false);
    onChange(selectedDay);
  }

  return (
    <>
      <PickerField
        {...fieldProps}
        icon="calendar-outline"
        valueText={day ? formatShopTime(getShopDayStart(day), 'd MMM yyyy') : undefined}
        onPress={() => setIsOpen(true)}
      />
      {isOpen && (
        <DatePicker
          title={fieldProps.label}
          day={day ?? toShopDay(new Date())}
          onSelect={selectDay}
          onDismiss={() => setIsOpen(false)}
        />
      )}
    </>
  );
}
