import { useDispatch } from 'react-redux';

import { getErrorMessage } from '../../api/errors';
import { ConfirmationSheet } from '../../components/ConfirmationSheet';
import { toastShown } from '../../reducers/toast';
import { useRequest } from '../../utils/hooks/useRequest';

/**
 * A ConfirmationSheet that dispatches `createRequest()`. It shows a failure in place, and on
 * success shows `toast` and closes.
 */
export function RequestSheet({
  createRequest,
  toast,
  onSuccess,
  onClose,
  ...sheetProps
}) {
  const dispatch = useDispatch();
  const { isPending, error, sendRequest, clearError } = useRequest();

  function closeSheet() {
    clearError();
    onClose();
  }

  async function handleConfirm() {
    if (await sendRequest(createRequest())) {
      if (toast) {
        dispatch(toastShown(toast));
      }
      onClose();
      onSuccess?.();
    }
  }

  return (
    <ConfirmationSheet
      isBusy={isPending}
      error={getErrorMessage(error)}
      onConfirm={handleConfirm}
      onClose={closeSheet}
      {...sheetProps}
    />
  );
}
