import { members } from './members';

export const invites = {
  ...members,

  // What invited people see. The anonymous wording names nobody and does not mention prayer.
  invitation: {
    anonymous: {
      title: "You're invited",
      subtitle: 'Scan to join a private team on Alongside',
      message:
        "You're invited to a private team on Alongside. Tap to join:\n{{url}}\n\nNew to the app? Install it, then tap the link again or type this code: {{code}}",
    },
    named: {
      title: '{{teamName}}',
      subtitle: 'Scan to pray with {{goerName}}',
      message:
        '{{goerName}} invited you to pray with {{teamName}} on Alongside. Tap to join:\n{{url}}\n\nNew to the app? Install it, then tap the link again or type this code: {{code}}',
    },
    qrLabel: 'Invite QR code',
    codeLabel: 'Invite code: {{characters}}',
    typedAddress: "Can't scan? Go to {{address}}",
    steps: {
      scan: 'Scan, or go to {{address}}',
      install: 'Install Alongside and sign in.',
      join: 'Scan again, or type this code.',
    },
  },

  inviteGate: {
    blockedTitle: 'A story comes first',
    blockedMessage:
      'Publish a starter story before you invite anyone, so there is something to read and pray over when they join.',
    openStarterSet: 'Open starter set',
    offlineTitle: "You're offline",
    offlineMessage:
      "Your code isn't kept on this phone. It will appear once you're back online.",
  },

  invite: {
    title: 'Invite senders',
    offlineTitle: "You're offline",
    offlineMessage:
      "You can still show this code. New senders will appear once you're back online.",
    staleTitle: 'This may be out of date',
    copy: 'Copy',
    copyCode: 'Copy code',
    copiedToast: 'Code copied',
    usage_one: '{{uses, number}} of {{count, number}} place used',
    usage_other: '{{uses, number}} of {{count, number}} places used',
    openAccess: 'Anyone with this code can read your stories.',
    approvedAccess:
      'Anyone with this code can ask to join. Only people you approve can read your stories.',
    shareMessage: 'Share invite',
    shareCard: 'Share card',
    fullScreen: 'Full screen',
    shareError: "Sharing didn't open. Please try again.",
    settingsHeading: 'Who can join',
    limit: 'Limit',
    limitValue_one: '{{count, number}} person',
    limitValue_other: '{{count, number}} people',
    approval: 'Approve new senders',
    approvalHint: 'They wait until you say yes.',
    saving: 'Saving…',
    approvalError: "That setting wasn't saved",
    namesHeading: 'What you share',
    names: 'Show my name and team',
    namesHint:
      'On the message, the card and the QR screen. Whoever enters the code sees both either way.',
    members: 'Members',
    membersWithCount: 'Members · {{senderCount, number}}',
    membersHint: 'The people who join to pray for you',
    waiting_one: '{{count, number}} person is waiting',
    waiting_other: '{{count, number}} people are waiting',
    review: 'Review the waiting list',
    newestMember: 'Newest: {{name}}',
    regenerate: 'Regenerate code',
  },

  regenerateSheet: {
    title: 'Regenerate the code?',
    message:
      "Printed cards, QR codes and links you've shared will stop working. Everyone who has already joined stays on your team.",
    confirm: 'Regenerate',
    cancel: 'Keep this code',
    toast: 'Your new code is ready',
  },

  inviteLimitSheet: {
    title: 'How many can join?',
    message:
      'The code stops working once this many people have used it. Changing the limit keeps the same code.',
    field: 'Number of people',
    decrement: 'Fewer people',
    increment: 'More people',
    invalid: 'Enter a whole number from 1 to {{maxLimit, number}}.',
    remaining_zero:
      'With {{uses, number}} already used, nobody new can join. Nobody is removed.',
    remaining_one: 'That leaves room for {{count, number}} more person.',
    remaining_other: 'That leaves room for {{count, number}} more people.',
    toast: 'The limit is now {{limit, number}}',
  },

  inviteLimitBanner: {
    title_zero: 'Your invite code is full',
    title_one: 'Your invite code has {{count, number}} place left',
    title_other: 'Your invite code has {{count, number}} places left',
    message:
      'Raise the limit so more people can join. The code stays the same.',
    maximumMessage:
      'This is the highest limit. To invite more people, regenerate the code.',
    raise: 'Raise the limit to {{limit, number}}',
    raising: 'Raising the limit…',
  },

  inviteCard: {
    title: 'Invite card',
    hint: 'Print it at 4×6 inches (10×15 cm), or send it as a picture. It stops working if you regenerate the code.',
    share: 'Share or print',
  },
};
