import Flag from 'lucide-react-native/icons/flag';
import Heart from 'lucide-react-native/icons/heart';
import { useState } from 'react';
import { useTranslation } from 'react-i18next';

import { ActionSheet } from '../../components/ActionSheet';
import { ReportSheet } from '../ReportSheet';

/** The actions on the note of the activity `item`. It is closed while `item` is null. */
export function NoteMenu({ item, onOpenSender, onClose }) {
  const { t } = useTranslation('activity', { keyPrefix: 'noteMenu' });
  const [reportedEventId, setReportedEventId] = useState(null);
  const historyAction = {
    icon: Heart,
    title: t('openHistory'),
    onPress: () => onOpenSender(item.membershipId),
  };
  const reportAction = {
    icon: Flag,
    title: t('report'),
    onPress: () => setReportedEventId(item.id),
  };

  return (
    <>
      <ActionSheet
        isOpen={Boolean(item)}
        title={item && t('title', { name: item.senderName })}
        actions={onOpenSender ? [historyAction, reportAction] : [reportAction]}
        onClose={onClose}
      />
      <ReportSheet
        isOpen={Boolean(reportedEventId)}
        prayerEventId={reportedEventId}
        onClose={() => setReportedEventId(null)}
      />
    </>
  );
}
