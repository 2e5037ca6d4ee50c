import { useTranslation } from 'react-i18next';
import { useDispatch } from 'react-redux';

import { toastShown } from '../../reducers/toast';

import { useServices } from './useServices';

/** Returns the methods of the sharing service, with a toast in place of a rejection. */
export function useSharing() {
  const { t } = useTranslation('invite');
  const dispatch = useDispatch();
  const { crashReporter, sharing } = useServices();

  function reportError(error) {
    crashReporter.recordError(error);
    dispatch(toastShown({ title: t('shareError'), variant: 'error' }));
  }

  return {
    shareText: (message) => sharing.shareText(message).catch(reportError),
    shareViewAsImage: (viewRef) =>
      sharing.shareViewAsImage(viewRef).catch(reportError),
  };
}
