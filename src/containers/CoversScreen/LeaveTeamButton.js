import { useState } from 'react';

import { LinkButton } from '../../components/LinkButton';
import { LeaveTeamSheet } from '../LeaveTeamSheet';

export function LeaveTeamButton({ team, ...buttonProps }) {
  const [isSheetOpen, setIsSheetOpen] = useState(false);

  return (
    <>
      <LinkButton {...buttonProps} onPress={() => setIsSheetOpen(true)} />
      <LeaveTeamSheet
        isOpen={isSheetOpen}
        team={team}
        onClose={() => setIsSheetOpen(false)}
      />
    </>
  );
}
