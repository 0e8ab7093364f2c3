import { geoApi, type Notice, type NoticeInput, type OwnDog, type Point } from '@buddy/core';
import { zodResolver } from '@hookform/resolvers/zod';
import { useMutation } from '@tanstack/react-query';
import { useForm, type Control, type UseFormHandleSubmit } from 'react-hook-form';
import { api } from '@/lib/api/client';
import {
  blankNoticeForm,
  noticeFormSchema,
  toNoticeInput,
  type NoticeFormValues,
} from '@/lib/notices/notice-form';

export type NoticeControl = Control<NoticeFormValues, unknown, NoticeInput>;

interface NoticeForm {
  control: NoticeControl;
  handleSubmit: UseFormHandleSubmit<NoticeFormValues, NoticeInput>;
  placePin: (point: Point, approximate: boolean) => void;
}

export function useNoticeForm(dogs: OwnDog[], notice: Notice | undefined): NoticeForm {
  const { control, handleSubmit, getValues, setValue, clearErrors } = useForm({
    resolver: zodResolver(noticeFormSchema),
    defaultValues: notice ? { ...toNoticeInput(notice), suggestedName: '' } : blankNoticeForm(dogs[0]?.id),
  });
  const lookUp = useMutation({ mutationFn: (query: Point) => api(geoApi.reverse, { query }) });

  function suggestName(name: string): void {
    const { placeName, suggestedName } = getValues();
    if (placeName.trim() !== '' && placeName !== suggestedName) return;
    setValue('placeName', name);
    setValue('suggestedName', name);
    clearErrors('placeName');
  }

  function placePin(point: Point, approximate: boolean): void {
    setValue('point', point, { shouldDirty: true });
    setValue('approximate', approximate);
    clearErrors('point');
    suggestName('');
    // Only the latest look-up's callback runs, so a slow answer cannot name an earlier pin.
    lookUp.mutate(point, { onSuccess: ({ placeName }) => suggestName(placeName ?? '') });
  }

  return { control, handleSubmit, placePin };
}
