import { i18n } from '../i18n';
import { toastShown } from '../reducers/toast';

/** Opens the server's page at `path` in the browser, which a managed phone may block. */
export function openServerPage(path) {
  return async (dispatch, getState, { config, links }) => {
    const url = `${config.apiUrl}${path}`;
    try {
      await links.openUrl(url);
    } catch {
      dispatch(
        toastShown({
          variant: 'error',
          title: i18n.t('help:browserErrorTitle'),
          message: i18n.t('help:browserErrorMessage', { url }),
        }),
      );
    }
  };
}
