export const team = {
  teamHome: {
    postUpdate: 'Post update',
    starterSet: 'Starter set',
    invite: 'Invite',
    members: 'Members',
    updates: 'Updates',
  },
};
