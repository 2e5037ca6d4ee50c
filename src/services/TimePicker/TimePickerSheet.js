import { useState } from 'react';
import { useTranslation } from 'react-i18next';

import { Button } from '../../components/Button';
import { Sheet } from '../../components/Sheet';

// Mounted only while the sheet is visible, so each opening starts from `value`.
function TimeForm({ TimeInput, title, value, onConfirm, onCancel }) {
  const { t } = useTranslation();
  const [time, setTime] = useState(value);

  return (
    <>
      <TimeInput label={title} value={time} onChange={setTime} />
      <Button label={t('done')} onPress={() => onConfirm(time)} />
      <Button label={t('cancel')} variant="text" onPress={onCancel} />
    </>
  );
}

/** Takes TimePickerProps and `TimeInput`, the control that edits an HH:mm value. */
export function TimePickerSheet({ isOpen, ...formProps }) {
  return (
    <Sheet isOpen={isOpen} title={formProps.title} onClose={formProps.onCancel}>
      <TimeForm {...formProps} />
    </Sheet>
  );
}
