/** False for a team that awaits approval or has closed; the phone keeps none of its content. */
export function isTeamReadable(team) {
  return team.status === 'active' && !team.archived;
}

export function filterByReadableTeam(items, teams) {
  const readableTeamIds = new Set(
    teams.filter(isTeamReadable).map((team) => team.id),
  );
  return items.filter((item) => readableTeamIds.has(item.teamId));
}
