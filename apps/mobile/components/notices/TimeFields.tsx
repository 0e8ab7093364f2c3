import { latestStart } from '@buddy/core';
import { Picker } from '@react-native-picker/picker';
import type { ReactElement } from 'react';
import { useController } from 'react-hook-form';
import { useTranslation } from 'react-i18next';
import { View } from 'react-native';
import { FieldFrame } from '@/components/ui/FieldFrame';
import type { NoticeControl } from '@/hooks/use-notice-form';
import { useNow } from '@/hooks/use-now';
import { WALK_DURATIONS } from '@/lib/notices/notice-form';
import { describeLength } from '@/lib/notices/wording';
import { makeStyles, usePalette } from '@/theme/styles';
import { fonts, sizes, space } from '@/theme/tokens';
import { useFieldBox } from './field-box';
import { StartPicker } from './StartPicker';

export function TimeFields({ control }: { control: NoticeControl }): ReactElement {
  const { t } = useTranslation();
  const styles = useStyles();
  const now = useNow(60_000);
  const start = useController({ control, name: 'startsAt' });
  const duration = useController({ control, name: 'durationMin' });
  return (
    <>
      <FieldFrame label={t('walks.editor.start')} error={start.fieldState.error?.message}>
        <StartPicker
          label={t('walks.editor.start')}
          value={start.field.value}
          earliest={new Date(now)}
          latest={latestStart(now)}
          onChange={start.field.onChange}
        />
      </FieldFrame>
      <FieldFrame label={t('walks.editor.duration')}>
        <View style={useFieldBox().box}>
          <Picker
            accessibilityLabel={t('walks.editor.duration')}
            selectedValue={duration.field.value}
            // A browser gives the value back as text.
            onValueChange={(minutes) => duration.field.onChange(Number(minutes))}
            dropdownIconColor={usePalette().secondary}
            style={styles.picker}
            itemStyle={styles.wheel}
          >
            {WALK_DURATIONS.map((minutes) => (
              <Picker.Item key={minutes} value={minutes} label={describeLength(t, minutes)} />
            ))}
          </Picker>
        </View>
      </FieldFrame>
    </>
  );
}

const useStyles = makeStyles((colors) => ({
  picker: {
    minHeight: sizes.button,
    marginHorizontal: space.sm,
    borderWidth: 0,
    fontSize: fonts.body.fontSize,
    color: colors.text,
    backgroundColor: colors.card,
  },
  wheel: { height: 120, fontSize: fonts.body.fontSize, color: colors.text },
}));
