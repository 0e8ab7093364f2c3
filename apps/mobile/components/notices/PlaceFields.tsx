import { TEXT_LIMITS } from '@buddy/core';
import type { ReactElement } from 'react';
import { useController, useWatch } from 'react-hook-form';
import { useTranslation } from 'react-i18next';
import { View } from 'react-native';
import { FieldFrame } from '@/components/ui/FieldFrame';
import { Row } from '@/components/ui/Row';
import { FormTextField } from '@/components/ui/TextField';
import type { NoticeControl } from '@/hooks/use-notice-form';
import { useFieldBox } from './field-box';

export function PlaceFields({
  control,
  onOpenMap,
}: {
  control: NoticeControl;
  onOpenMap: () => void;
}): ReactElement {
  const { t } = useTranslation();
  const { field, fieldState } = useController({ control, name: 'point' });
  const approximate = useWatch({ control, name: 'approximate' });
  return (
    <>
      <FieldFrame label={t('walks.editor.place')} error={fieldState.error?.message}>
        <View style={useFieldBox().box}>
          <Row
            icon={field.value ? 'location' : 'map-outline'}
            label={t(field.value ? 'walks.editor.movePin' : 'walks.editor.placePin')}
            onPress={onOpenMap}
          />
        </View>
      </FieldFrame>
      <FormTextField
        control={control}
        name="placeName"
        label={t('walks.editor.placeName')}
        hint={approximate ? t('walks.editor.landmarkHint') : undefined}
        limit={TEXT_LIMITS.placeName}
      />
    </>
  );
}
