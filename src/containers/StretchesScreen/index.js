import { useTranslation } from 'react-i18next';
import { useSelector } from 'react-redux';

import { Avatar } from '../../components/Avatar';
import { FlowMessage } from '../../components/FlowMessage';
import { ListGroup } from '../../components/ListGroup';
import { ListRow } from '../../components/ListRow';
import { PageHeading } from '../../components/PageHeading';
import { Screen } from '../../components/Screen';
import { SectionHeading } from '../../components/SectionHeading';
import { selectToday } from '../../selectors/device';
import { selectTeamsByStretchState } from '../../selectors/stretchTeams';
import { useDateFormat } from '../../utils/hooks/useDateFormat';
import { useRefreshControl } from '../../utils/hooks/useRefreshControl';
import { StretchProgressCard } from '../StretchProgressCard';

import { NoTeamState } from './NoTeamState';

export function StretchesScreen({ onOpenStretch, onJoin }) {
  const { t } = useTranslation('stretches');
  const refreshControl = useRefreshControl();
  const { formatDate } = useDateFormat();
  const today = useSelector(selectToday);
  const { teamsWithStretch, teamsWithoutStretch } = useSelector(
    selectTeamsByStretchState,
  );
  const hasStretch = teamsWithStretch.length > 0;
  const canStartStretch = teamsWithoutStretch.length > 0;

  return (
    <Screen hasTabBar refreshControl={refreshControl}>
      <PageHeading
        overline={formatDate(today, 'full')}
        title={t('title')}
        subtitle={t('explanation')}
      />
      {teamsWithStretch.map(({ id }) => (
        <StretchProgressCard
          key={id}
          teamId={id}
          onPress={() => onOpenStretch(id)}
        />
      ))}
      {!hasStretch && !canStartStretch && <NoTeamState onJoin={onJoin} />}
      {!hasStretch && canStartStretch && (
        <FlowMessage
          illustration="complete"
          title={t('noStretchTitle')}
          titlePreset="title"
        />
      )}
      {canStartStretch && (
        <>
          <SectionHeading title={t('startHeading')} />
          <ListGroup>
            {teamsWithoutStretch.map(
              ({ id, name, goerName, goerAvatarKey }) => (
                <ListRow
                  key={id}
                  aria-label={t('startLabel', { teamName: name })}
                  leading={<Avatar name={goerName} mediaKey={goerAvatarKey} />}
                  title={name}
                  subtitle={t('goerName', { goerName })}
                  onPress={() => onOpenStretch(id)}
                />
              ),
            )}
          </ListGroup>
        </>
      )}
    </Screen>
  );
}
