import { useState } from 'react';
import { useTranslation } from 'react-i18next';
import { useSelector } from 'react-redux';

import { ActivityRow } from '../../components/ActivityRow';
import { LinkButton } from '../../components/LinkButton';
import { ListGroup } from '../../components/ListGroup';
import { SectionHeading } from '../../components/SectionHeading';
import { selectToday } from '../../selectors/device';
import { useDateFormat } from '../../utils/hooks/useDateFormat';
import { NoteMenu } from '../NoteMenu';

export function LatestPrayers({ items, onOpenSender, onOpenActivity }) {
  const { t } = useTranslation('teamHome');
  const { formatDate, formatInstantTime, getInstantDate } = useDateFormat();
  const today = useSelector(selectToday);
  const [menuItem, setMenuItem] = useState(null);

  function formatTimeOrDate(prayedAt) {
    const date = getInstantDate(prayedAt);
    return date === today
      ? formatInstantTime(prayedAt)
      : formatDate(date, 'short');
  }

  return (
    <>
      <SectionHeading
        title={t('latestPrayers')}
        action={<LinkButton label={t('seeAll')} onPress={onOpenActivity} />}
      />
      <ListGroup>
        {items.map((item) => (
          <ActivityRow
            key={item.id}
            item={item}
            timeLabel={formatTimeOrDate(item.prayedAt)}
            onOpenSender={onOpenSender}
            onOpenNoteMenu={setMenuItem}
          />
        ))}
      </ListGroup>
      <NoteMenu
        item={menuItem}
        onOpenSender={onOpenSender}
        onClose={() => setMenuItem(null)}
      />
    </>
  );
}
