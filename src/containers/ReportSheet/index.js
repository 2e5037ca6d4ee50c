import { useTranslation } from 'react-i18next';

import { callEndpoint } from '../../api/callEndpoint';
import { api } from '../../api/generated/endpoints';
import { RequestSheet } from '../RequestSheet';

/** Reports the note of `prayerEventId` if it is given, and otherwise the story `storyId`. */
export function ReportSheet({ isOpen, storyId, prayerEventId, onClose }) {
  const { t } = useTranslation('reportSheet');
  const targetKind = prayerEventId ? 'note' : 'story';
  const reportCreate = prayerEventId ? { prayerEventId } : { storyId };

  return (
    <RequestSheet
      isOpen={isOpen}
      title={t(`${targetKind}.title`)}
      message={t(`${targetKind}.message`)}
      confirmLabel={t('confirm')}
      createRequest={() =>
        callEndpoint(api.endpoints.createReport, { reportCreate })
      }
      toast={{ title: t('sentTitle'), message: t('sentMessage') }}
      onClose={onClose}
    />
  );
}
