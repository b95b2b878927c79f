import { format, parse } from 'date-fns';
import { useState } from 'react';
import type { DatePickerProps } from '@/services/device-services';

const FORMAT_BY_MODE = { date: 'yyyy-MM-dd', time: 'HH:mm' };

export function BrowserDatePicker({ mode, value, onConfirm, onCancel }: DatePickerProps) {
  const [text, setText] = useState(format(value, FORMAT_BY_MODE[mode]));
  return (
    <dialog ref={(dialog) => dialog?.showModal()} onCancel={onCancel} style={{ border: 0, borderRadius: 16 }}>
      <form action={() => onConfirm(parse(text, FORMAT_BY_MODE[mode], value))} style={{ display: 'flex', gap: 8 }}>
        <input required aria-label={mode} type={mode} value={text} onChange={(event) => setText(event.target.value)} />
        <button type="button" onClick={onCancel}>
          Cancel
        </button>
        <button>OK</button>
      </form>
    </dialog>
  );
}
