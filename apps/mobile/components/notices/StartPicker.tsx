import DateTimePicker, { DateTimePickerAndroid } from '@react-native-community/datetimepicker';
import { startOfMinute } from 'date-fns/startOfMinute';
import type { ReactElement } from 'react';
import { Platform, StyleSheet, View } from 'react-native';
import { Row } from '@/components/ui/Row';
import { useWording } from '@/hooks/use-wording';
import { describeStart } from '@/lib/notices/wording';
import { usePalette, useScheme } from '@/theme/styles';
import { useFieldBox } from './field-box';

export interface StartPickerProps {
  label: string;
  /** An instant in ISO 8601, or blank while what was typed is not yet one. */
  value: string;
  earliest: Date;
  latest: Date;
  onChange: (startsAt: string) => void;
}

export function StartPicker({ label, value, earliest, latest, onChange }: StartPickerProps): ReactElement {
  const wording = useWording();
  const field = useFieldBox();
  const scheme = useScheme();
  const { accent } = usePalette();
  const range = { value: new Date(value), minimumDate: earliest, maximumDate: latest };
  const accept = (_: unknown, start: Date): void => onChange(startOfMinute(start).toISOString());

  if (Platform.OS === 'android') {
    // Android has no picker for both, so the day comes first and then the time.
    const askTime = (_: unknown, day: Date): void =>
      DateTimePickerAndroid.open({ mode: 'time', value: day, onValueChange: accept });
    return (
      <View style={field.box}>
        <Row
          icon="calendar-outline"
          label={describeStart(wording, value, earliest.getTime())}
          onPress={() => DateTimePickerAndroid.open({ ...range, mode: 'date', onValueChange: askTime })}
        />
      </View>
    );
  }
  return (
    <View style={styles.leading}>
      <DateTimePicker
        {...range}
        aria-label={label}
        mode="datetime"
        display="compact"
        locale={wording.language === 'ja' ? 'ja-JP' : undefined}
        themeVariant={scheme}
        accentColor={accent}
        onValueChange={accept}
      />
    </View>
  );
}

const styles = StyleSheet.create({ leading: { alignItems: 'flex-start' } });
