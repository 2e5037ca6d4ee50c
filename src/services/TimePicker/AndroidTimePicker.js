import { DateTimePickerAndroid } from '@react-native-community/datetimepicker';
import { useEffect, useEffectEvent } from 'react';

import { clock } from '../clock';

import {
  formatPickerDate,
  parsePickerDate,
  PICKER_TIME_ZONE,
} from './pickerDate';

/** @param {import('../types').TimePickerProps} props */
export function AndroidTimePicker({ isOpen, value, onConfirm, onCancel }) {
  const openDialog = useEffectEvent(() =>
    DateTimePickerAndroid.open({
      mode: 'time',
      value: parsePickerDate(value),
      timeZoneName: PICKER_TIME_ZONE,
      is24Hour: clock.uses24HourClock(),
      onValueChange: (event, date) => onConfirm(formatPickerDate(date)),
      onDismiss: () => onCancel(),
      onError: () => onCancel(),
    }),
  );

  useEffect(() => {
    if (!isOpen) {
      return undefined;
    }
    openDialog();
    return () => {
      DateTimePickerAndroid.dismiss('time');
    };
  }, [isOpen]);

  return null;
}
