import { useState } from 'react';
import type { DatePickerProps } from '../../src/services/AppServices';

const openDialog = (dialog: HTMLDialogElement | null) => dialog?.showModal();

export function PreviewDatePicker({ title, day, onSelect, onDismiss }: DatePickerProps) {
  const [typedDay, setTypedDay] = useState(day);
  return (
    <dialog ref={openDialog} className="preview-date-picker" onCancel={onDismiss}>
      <label>
        {title}
        <input type="date" value={typedDay} onChange={(event) => setTypedDay(event.target.value)} />
      </label>
      <button onClick={() => onSelect(typedDay || day)}>OK</button>
    </dialog>
  );
}
