import { useRef, useState } from 'react';
import { useTranslation } from 'react-i18next';

import { ListGroup } from '../../components/ListGroup';
import { NavigationHeader } from '../../components/NavigationHeader';
import { Screen } from '../../components/Screen';
import { SectionHeading } from '../../components/SectionHeading';
import { SwitchRow } from '../../components/SwitchRow';
import { Text } from '../../components/Text';
import { InviteGate } from '../InviteGate';
import { InviteLimitBanner } from '../InviteLimitBanner';

import { AccessSettings } from './AccessSettings';
import { CodeCard } from './CodeCard';
import { ConnectionBanner } from './ConnectionBanner';
import { MemberSummary } from './MemberSummary';
import { RegenerateButton } from './RegenerateButton';
import { ShareButtons } from './ShareButtons';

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
      {({ team, invite, refreshError, refetch }) => (
        <Screen
          tone="flow"
          header={header}
          scrollViewRef={scrollViewRef}
          footer={
            <ShareButtons
              team={team}
              invite={invite}
              includesNames={includesNames}
              onOpenCard={() => onOpenCard({ includesNames })}
              onOpenQr={() => onOpenQr({ includesNames })}
            />
          }
        >
          <ConnectionBanner error={refreshError} onRetry={refetch} />
          <InviteLimitBanner
            teamId={team.id}
            uses={invite.uses}
            maxUses={invite.maxUses}
          />
          <CodeCard team={team} invite={invite} includesNames={includesNames} />
          <Text align="center">
            {invite.requiresApproval ? t('approvedAccess') : t('openAccess')}
          </Text>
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
