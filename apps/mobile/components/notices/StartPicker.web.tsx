import { format } from 'date-fns/format';
import type { ReactElement } from 'react';
import { View } from 'react-native';
import { usePalette, useScheme } from '@/theme/styles';
import { corners, fonts, space } from '@/theme/tokens';
import { useFieldBox } from './field-box';
import type { StartPickerProps } from './StartPicker';

const wallClock = (time: Date | string): string => format(time, "yyyy-MM-dd'T'HH:mm");

export function StartPicker({ label, value, earliest, latest, onChange }: StartPickerProps): ReactElement {
  return (
    <View style={useFieldBox().box}>
      <input
        type="datetime-local"
        aria-label={label}
        // Left uncontrolled, since a half-typed date has no value and would be wiped.
        defaultValue={value && wallClock(value)}
        min={wallClock(earliest)}
        max={wallClock(latest)}
        onChange={({ target }) => {
          const start = new Date(target.value);
          onChange(Number.isNaN(start.getTime()) ? '' : start.toISOString());
        }}
        style={{
          flex: 1,
          minWidth: 0,
          padding: space.md,
          border: 0,
          borderRadius: corners.row,
          outlineOffset: -2,
          background: 'none',
          // The field cannot wrap, so large text would cut off the time.
          font: `min(${fonts.body.fontSize}px, 6vw) -apple-system, "Segoe UI", Roboto, sans-serif`,
          color: usePalette().text,
          colorScheme: useScheme(),
        }}
      />
    </View>
  );
}
