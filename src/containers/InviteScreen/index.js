import Image from 'lucide-react-native/icons/image';
import Maximize from 'lucide-react-native/icons/maximize';
import { useRef, useState } from 'react';
import { useTranslation } from 'react-i18next';

import { Button } from '../../components/Button';
import { ButtonRow } from '../../components/ButtonRow';
import { ListGroup } from '../../components/ListGroup';
import { NavigationHeader } from '../../components/NavigationHeader';
import { Screen } from '../../components/Screen';
import { SectionHeading } from '../../components/SectionHeading';
import { SwitchRow } from '../../components/SwitchRow';
import { Text } from '../../components/Text';
import { ToneProvider } from '../../components/ToneProvider';
import { ConnectionBanner } from '../ConnectionBanner';
import { InviteGate } from '../InviteGate';
import { InviteLimitBanner } from '../InviteLimitBanner';

import { AccessSettings } from './AccessSettings';
import { CodeCard } from './CodeCard';
import { MemberSummary } from './MemberSummary';
import { RegenerateButton } from './RegenerateButton';
import { ShareMessageButton } from './ShareMessageButton';

export function InviteScreen({
  onOpenCard,
  onOpenQr,
  onOpenMembers,
  onOpenStarterSet,
  onBack,
}) {
  const { t } = useTranslation('invite');
  // Never stored: naming the goer is a new decision for each audience.
  const [includesNames, setIncludesNames] = useState(false);
  const scrollViewRef = useRef(null);
  const header = <NavigationHeader title={t('title')} onBack={onBack} />;

  return (
    <InviteGate header={header} onOpenStarterSet={onOpenStarterSet}>
      {({ team, invite, refreshError }) => (
        <Screen
          tone="flow"
          header={header}
          scrollViewRef={scrollViewRef}
          isFooterAlwaysPinned
          footer={
            <ShareMessageButton
              team={team}
              invite={invite}
              includesNames={includesNames}
            />
          }
        >
          <ConnectionBanner
            offlineTitle={t('offlineTitle')}
            offlineMessage={t('offlineMessage')}
            error={refreshError}
            errorTitle={t('staleTitle')}
            errorVariant="error"
          />
          <ToneProvider tone="light">
            <InviteLimitBanner
              teamId={team.id}
              uses={invite.uses}
              maxUses={invite.maxUses}
            />
          </ToneProvider>
          <CodeCard team={team} invite={invite} includesNames={includesNames} />
          <Text align="center">
            {invite.requiresApproval ? t('approvedAccess') : t('openAccess')}
          </Text>
          <ButtonRow>
            <Button
              icon={Image}
              label={t('shareCard')}
              variant="outlined"
              onPress={() => onOpenCard({ includesNames })}
            />
            <Button
              icon={Maximize}
              label={t('fullScreen')}
              variant="outlined"
              onPress={() => onOpenQr({ includesNames })}
            />
          </ButtonRow>
          <MemberSummary teamId={team.id} onOpenMembers={onOpenMembers} />
          <SectionHeading title={t('settingsHeading')} />
          <AccessSettings teamId={team.id} invite={invite} />
          <SectionHeading title={t('namesHeading')} />
          <ListGroup>
            <SwitchRow
              title={t('names')}
              subtitle={t('namesHint')}
              value={includesNames}
              onValueChange={setIncludesNames}
            />
          </ListGroup>
          <RegenerateButton
            teamId={team.id}
            onRegenerated={() => scrollViewRef.current?.scrollTo({ y: 0 })}
          />
        </Screen>
      )}
    </InviteGate>
  );
}
