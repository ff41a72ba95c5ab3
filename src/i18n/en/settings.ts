export const settings = {
  title: 'Settings',
  group: {
    list: 'Your list',
    people: 'People close to you',
    look: 'Appearance',
    data: 'You and your data',
  },
  theme: 'Theme',
  language: 'Language',
  choice: { system: 'System', light: 'Light', dark: 'Dark' },
  tables: {
    title: 'Exchange tables',
    text: 'How much of each food is one exchange',
  },
  share: { title: 'Share my list', text: 'Let someone see what you can eat' },
  follow: { text: 'See the list of someone you cook for' },
  signOut: {
    action: 'Sign out',
    anyway: 'Sign out anyway',
    title: 'Sign out of this device?',
    text: 'Your list and reminders are removed from this device. What has been saved to your account stays there.',
    unsent_one: '{{count}} change has not been sent yet',
    unsent_other: '{{count}} changes have not been sent yet',
    draft: 'The list you were checking is not saved, and will be lost.',
    loses:
      'Unsent changes are lost if you sign out now. To keep them, connect to the internet first.',
  },
  privacy: {
    text: 'What Denk keeps, and who sees it',
    promise:
      'Denk has no ads, analytics, tracking or purchases. Your data is used only to run Denk for you, and is never sold.',
    kept: {
      title: 'What your account holds',
      text: 'Your e-mail address, your lists, what you tick and swap, your time zone, your theme, and the name you choose for sharing. If you sign in with Apple, it also holds the identifier that Apple gives us. A diet list says something about your health, so we keep no more than this.',
    },
    photos: {
      title: 'Photos stay with you',
      text: 'Photos, PDFs and pasted text are read on your device and never uploaded. Temporary copies are deleted after reading. Only the list that you check and save goes to your account, without the name, identity number or diagnosis at the head of the page.',
    },
    seen: {
      title: 'Who can see your list',
      text: 'No other user, until you start sharing. Someone with your code sees the name you chose, your list with its notes, your swaps for today and tomorrow, and today’s ticks. They never see your e-mail address, history or earlier lists. You can stop sharing or remove a follower at any time.',
    },
    device: {
      title: 'On your device',
      text: 'A copy is kept on your device so that Denk works offline; signing out erases it. Reminders are made on the device too. They and the countdown may show your meals on the lock screen, and you can turn them off in Settings.',
    },
    safety: {
      title: 'Keeping it safe',
      text: 'Your password is stored in a form that cannot be read back. To stop guessing, tries from each network address are counted for a short time. We e-mail you only when you ask for a password code.',
    },
    time: {
      title: 'How long it is kept',
      text: 'History and replaced lists are deleted after 30 days. The rest stays until you delete your account. Deleted data is gone from backups within 30 days.',
    },
    rights: {
      title: 'It is your data',
      text: 'You can export your list from Settings, and delete your account with everything in it whenever you wish.',
    },
    contact: 'For questions about your data, write to {{contact}}',
  },
};
