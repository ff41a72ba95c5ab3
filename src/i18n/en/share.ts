export const share = {
  title: 'Share',
  intro:
    'Sharing is off. Start it to get a code for the person who cooks for you.',
  start: 'Start sharing',
  toggle: 'Share my list',
  nameHint: 'Your followers see this name.',
  lastCopy:
    'Denk cannot be reached, so this is the last copy. Changes to sharing need a connection.',
  noCopy:
    'Sharing needs a connection. It will appear once you are back online.',
  name: {
    label: 'Your name',
    missing: 'Enter a name.',
    long: 'Use at most {{most}} characters.',
  },
  on: {
    title: 'Sharing is on',
    text: 'Turn it off to hide your list at once.',
    failed: 'Sharing was not stopped',
  },
  off: {
    title: 'Sharing is stopped',
    text: 'Nobody sees your list, and your code does not work, until you start again.',
    failed: 'Sharing was not started',
  },
  sees: {
    title: 'A follower sees',
    text: 'The name you choose, your list with its notes and options, your swaps for today and tomorrow, and what you ticked today. They cannot change anything.',
  },
  hidden: {
    title: 'A follower never sees',
    text: 'Your e-mail address, your history, your earlier lists or your other followers.',
  },
  code: {
    title: 'Your code',
    copy: 'Copy',
    copied: 'Code copied.',
    send: 'Send',
    notSent: 'It could not be sent. Copy the code instead.',
    copyInvitation: 'Copy an invitation to send',
    invitationCopied: 'Invitation copied. Paste it into a message.',
    invitation:
      'You can follow my diet list in Denk. My code is {{code}}, or just open this link:\n{{link}}',
  },
  renew: {
    action: 'Renew code',
    title: 'Renew the code?',
    text: 'The old code stops working. Those who already follow you stay.',
    done: 'You have a new code.',
  },
  followers: {
    title: 'Followers',
    none: 'Nobody follows your list yet.',
    since: 'Since {{date}}',
  },
  remove: {
    action: 'Remove',
    named: 'Remove {{name}}',
    title: 'Remove {{name}}?',
    text: 'They lose your list at once. This also renews your code, so that they cannot join again with the old one. Other followers stay.',
    done: '{{name}} was removed, and your code is new.',
  },
  entry: {
    title: 'Follow with a code',
    intro:
      'Enter the {{length}}-character code you were sent, and see that person’s list as it changes.',
    code: 'Share code',
    paste: 'Paste',
    nothingToPaste: 'No code could be pasted. Copy it again, or type it.',
    short: 'A code has {{length}} characters.',
    nameHint: 'The list’s owner sees this name.',
    follow: 'Follow the list',
    needsAccount: 'Following needs an account. Your code is kept meanwhile.',
    register: 'Create account',
    signIn: 'Sign in',
  },
  refusal: {
    codeNotValid: 'Code not valid. Check it, or ask for the current one.',
    ownCode:
      'This is your own code. Send it to the person who will follow you.',
    tooManyTries: 'Too many tries. Wait a quarter of an hour, then try again.',
    tooManyFollowers:
      'This list already has {{followers}} followers, the most it can have.',
    tooManyFollows:
      'You can follow at most {{follows}} lists. Leave one to add another.',
  },
  followed: {
    readOnly: 'Read-only',
    reminders: 'Meal reminders',
    remindersText: 'At this list’s meal times.',
  },
  age: {
    live: 'Live',
    unknown: 'Not live',
    now: 'Not live · updated just now',
    minutes: 'Not live · updated {{minutes}} min ago',
    at: 'Not live · updated {{moment}}',
  },
  old: {
    caption: 'Old copy',
    title: 'This is not today’s list',
    text: 'It is the last copy that reached this device. Today’s will appear once you are connected.',
  },
  ended: {
    title: 'No longer shared',
    text: '{{name}} is not sharing this list with you now. If sharing was only stopped, it comes back here when it starts again.',
  },
  noList: {
    title: 'No list yet',
    text: 'It will appear here as soon as {{name}} adds one.',
  },
  unseen: {
    title: 'The list has not reached this device yet',
    text: 'It will appear by itself once you are connected.',
  },
  leave: {
    open: 'Leave this list',
    title: 'Leave this list?',
    text: 'To follow it again, you will need a code.',
    action: 'Leave',
  },
};
