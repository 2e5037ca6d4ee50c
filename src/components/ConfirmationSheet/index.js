import { useTranslation } from 'react-i18next';
import { View } from 'react-native';

import { Banner } from '../Banner';
import { Button } from '../Button';
import { Sheet } from '../Sheet';
import { Text } from '../Text';

import { styles } from './styles';

/** The caller closes it after `onConfirm` succeeds. It stays open while `isBusy`, to show `error`. */
export function ConfirmationSheet({
  message,
  confirmLabel,
  cancelLabel,
  isDestructive = false,
  isBusy = false,
  error,
  onConfirm,
  onClose,
  children,
  ...sheetProps
}) {
  const { t } = useTranslation();

  function closeUnlessBusy() {
    if (!isBusy) {
      onClose();
    }
  }

  return (
    <Sheet onClose={closeUnlessBusy} {...sheetProps}>
      {Boolean(message) && (
        <Text color="textMuted" style={styles.message}>
          {message}
        </Text>
      )}
      {children}
      {Boolean(error) && <Banner variant="error" message={error} />}
      <View style={styles.buttons}>
        <Button
          label={confirmLabel}
          variant={isDestructive ? 'destructive' : 'filled'}
          isBusy={isBusy}
          onPress={onConfirm}
        />
        <Button
          label={cancelLabel ?? t('cancel')}
          variant="outlined"
          isDisabled={isBusy}
          onPress={onClose}
        />
      </View>
    </Sheet>
  );
}
