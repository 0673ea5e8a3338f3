import dayjs from 'dayjs';
import type { ReactElement } from 'react';

import { toLocalDate } from '@/domain/values/dates';
import type { InlineDatePickerProps } from '@/platform/pickers';

export function BrowserDatePicker({ mode, value, isDark, onChange }: InlineDatePickerProps): ReactElement {
  return (
    <input
      aria-label="Date picker"
      type={mode === 'date' ? 'date' : 'datetime-local'}
      max={mode === 'date' ? '9999-12-31' : '9999-12-31T23:59'}
      defaultValue={dayjs(value).format(mode === 'date' ? 'YYYY-MM-DD' : 'YYYY-MM-DDTHH:mm')}
      onChange={({ target }) => target.value !== '' && onChange(toLocalDate(target.value))}
      style={{
        padding: 14,
        borderRadius: 12,
        border: '1px solid gray',
        font: '18px Inter_400Regular',
        colorScheme: isDark ? 'dark' : 'light',
      }}
    />
  );
}
