import { help } from './help';
import { settings } from './settings';
import { signIn } from './signIn';

export const account = {
  ...signIn,
  ...settings,
  help,
  signOutSheet: {
    title: 'Sign out of this phone?',
    message:
      'Your teams and reminders are cleared from this phone. They come back when you sign in again.',
    unsentTitle: 'Anything unsent will be erased',
    unsent: {
      prayers_one: '{{count}} prayer is still waiting to be sent.',
      prayers_other: '{{count}} prayers are still waiting to be sent.',
      stretches_one: 'A change to a stretch is still waiting to be sent.',
      stretches_other:
        'Changes to your stretches are still waiting to be sent.',
      storyDrafts_one: '{{count}} story draft is only on this phone.',
      storyDrafts_other: '{{count}} story drafts are only on this phone.',
      noteDrafts_one: '{{count}} unfinished note is only on this phone.',
      noteDrafts_other: '{{count}} unfinished notes are only on this phone.',
    },
    confirm: 'Sign me out',
    confirmDespiteWarning: 'Sign out anyway',
  },
  recovery: {
    title: 'Something went wrong',
    message:
      "It wasn't anything you did. Your saved prayers and drafts are still here.",
    restart: 'Start again',
    signOut: 'Sign out',
  },
  reportSheet: {
    story: {
      title: 'Report this story?',
      message:
        "The people who run Alongside will be asked to look at it. Your goer won't be told. To stop seeing their stories, you can leave the team.",
    },
    note: {
      title: 'Report this note?',
      message:
        "The people who run Alongside will be asked to look at it. The sender won't be told. To stop their notes, you can remove them from your team.",
    },
    confirm: 'Send report',
    sentTitle: 'Report sent',
    sentMessage: 'Thank you for telling us.',
  },
  leaveTeamSheet: {
    active: {
      title: 'Leave {{name}}?',
      message:
        "Its stories leave this phone, and any stretch ends. {{goerName}} keeps the prayers and notes you've sent. To come back, you'll need an invite code.",
      confirm: 'Leave team',
      toast: "You've left the team",
    },
    pending: {
      title: 'Stop waiting to join {{name}}?',
      message:
        "{{goerName}} will no longer see your request. To ask again, you'll need an invite code.",
      confirm: 'Withdraw request',
      toast: 'Request withdrawn',
    },
    archived: {
      title: 'Dismiss this closed team?',
      message:
        'Its stories are already gone. This takes it off your list. Thank you for praying.',
      confirm: 'Dismiss team',
      toast: 'Closed team dismissed',
    },
  },
};
