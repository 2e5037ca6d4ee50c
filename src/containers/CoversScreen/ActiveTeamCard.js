import { useSelector } from 'react-redux';

import { Card } from '../../components/Card';
import { Divider } from '../../components/Divider';
import { selectTeamStories } from '../../selectors/stories';
import { StretchStatus } from '../StretchStatus';

import { PlaceholderCover } from './PlaceholderCover';
import { StoryCover } from './StoryCover';

export function ActiveTeamCard({ team, onOpenStretch, ...coverCallbacks }) {
  const stories = useSelector((state) => selectTeamStories(state, team.id));

  return (
    <Card>
      {stories.length > 0 ? (
        <StoryCover team={team} stories={stories} {...coverCallbacks} />
      ) : (
        <PlaceholderCover team={team} />
      )}
      <Divider />
      <StretchStatus teamId={team.id} onPress={() => onOpenStretch(team.id)} />
    </Card>
  );
}
