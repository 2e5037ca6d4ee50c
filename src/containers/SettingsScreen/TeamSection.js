import Compass from 'lucide-react-native/icons/compass';
import Plus from 'lucide-react-native/icons/plus';
import QrCode from 'lucide-react-native/icons/qr-code';
import { useState } from 'react';
import { useTranslation } from 'react-i18next';
import { useSelector } from 'react-redux';

import { ListGroup } from '../../components/ListGroup';
import { ListRow } from '../../components/ListRow';
import { SectionHeading } from '../../components/SectionHeading';
import {
  selectAreTeamsLoaded,
  selectGoerTeam,
  selectSenderTeams,
} from '../../selectors/teams';
import { LeaveTeamSheet } from '../LeaveTeamSheet';

import { SenderTeamRow } from './SenderTeamRow';

export function TeamSection({ onJoin, onCreateTeam }) {
  const { t } = useTranslation('settings', { keyPrefix: 'teams' });
  const areTeamsLoaded = useSelector(selectAreTeamsLoaded);
  const goerTeam = useSelector(selectGoerTeam);
  const senderTeams = useSelector(selectSenderTeams);
  const [selectedTeamId, setSelectedTeamId] = useState(null);

  return (
    <>
      <SectionHeading title={t('heading')} />
      <ListGroup>
        {goerTeam && (
          <ListRow icon={Compass} title={goerTeam.name} subtitle={t('own')} />
        )}
        {senderTeams.map((team) => (
          <SenderTeamRow
            key={team.id}
            team={team}
            onLeave={() => setSelectedTeamId(team.id)}
          />
        ))}
        <ListRow icon={QrCode} title={t('join')} onPress={onJoin} />
        {areTeamsLoaded && !goerTeam && (
          <ListRow icon={Plus} title={t('create')} onPress={onCreateTeam} />
        )}
      </ListGroup>
      <LeaveTeamSheet
        isOpen={Boolean(selectedTeamId)}
        team={senderTeams.find((team) => team.id === selectedTeamId)}
        onClose={() => setSelectedTeamId(null)}
      />
    </>
  );
}
