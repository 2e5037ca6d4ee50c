const sender = {
  heading: 'If you pray for someone',
  entries: [
    {
      question: 'What are goers and senders?',
      paragraphs: [
        'A goer is someone serving in mission work. Senders are the people who support them and pray. Each goer has one private team of senders.',
      ],
    },
    {
      question: 'Who sees my note?',
      paragraphs: [
        "Your goer does, with your name and the time you prayed. Other senders can't see your notes, or that you are on the team.",
        'The people who run Alongside can read what is stored, so leave out anything that could put someone at risk.',
      ],
    },
    {
      question: 'What is a stretch?',
      paragraphs: [
        'A set number of days to pray for one team, such as a week. You choose how often, and what time to be reminded.',
        'It ends by itself, and the reminders stop. You can also end it early, or pray without one.',
      ],
    },
    {
      question: 'What if I miss a day?',
      paragraphs: [
        "Nothing piles up, and your goer can't see your stretch. Just pray again when you can.",
      ],
    },
    {
      question: "Why didn't my reminder come?",
      paragraphs: [
        "Reminders come only during a stretch, and not on a day when you've already prayed for that team.",
        'In Settings, check that Reminders and updates is on. Do Not Disturb and battery saving can also hold them back.',
      ],
    },
    {
      question: 'May I pass a story on?',
      paragraphs: [
        'Please ask your goer first, and before you share their invite code. For some goers, a name, a place or a photo in the wrong hands is dangerous.',
      ],
    },
  ],
};

const goer = {
  heading: "If you're on the field",
  entries: [
    {
      question: 'How do I stay safe?',
      paragraphs: [
        'Anyone with your invite code sees your name and your team name. A nickname is fine for both.',
        'On the Invite screen, turn on Approve new senders. Then no one reads a story until you let them in.',
        'We remove location data from photos and videos. Faces, signs and landmarks can still identify you, so use a drawn scene when in doubt.',
        'Alongside has no lock of its own, so keep your phone locked. Signing out clears your stories from it.',
      ],
    },
    {
      question: 'Who can read my stories?',
      paragraphs: [
        'Your senders read the ones you publish, and they can take screenshots. They never see your drafts.',
        "Stories aren't encrypted end to end. The people who run Alongside can read them, and the law could make them hand them over. Someone watching your network can tell that you use Alongside.",
      ],
    },
    {
      question: 'What if my code gets out?',
      paragraphs: [
        "Regenerate it on the Invite screen, and the old one stops working. Then open Members and remove anyone you don't know.",
        "Your stories leave that person's phone the next time it connects.",
      ],
    },
  ],
};

const account = {
  heading: 'Your account',
  entries: [
    {
      question: 'What is my password?',
      paragraphs: [
        "There isn't one. On a new phone, sign in the same way as before, and your teams will be there.",
        'Anyone who can read your email can sign in as you, so keep that account safe.',
      ],
    },
    {
      question: 'What if my phone is lost or taken?',
      paragraphs: [
        'Sign in on another phone, open Settings and tap Sign out other devices. Alongside clears itself on the lost phone the next time it connects.',
        'If your email is on that phone, change its password too.',
      ],
    },
  ],
};

export const help = {
  title: 'Privacy and help',
  subtitle:
    'Every team is private. There is no public feed, and there are no ads.',
  sections: { sender, goer, account },
  pagesHeading: 'On our website',
  pages: { privacy: 'Privacy policy', terms: 'Terms', contact: 'Contact us' },
  browserErrorTitle: "Your browser didn't open",
  browserErrorMessage: 'You can read this page at {{url}}',
};
