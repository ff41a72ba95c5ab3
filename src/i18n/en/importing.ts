const example =
  'Breakfast 08:00\n1 egg\n2 thin slices of bread\n\nLunch 12:30\n2 meat, 1 bread, 1 milk';

export const importing = {
  choose: {
    title: 'Add your list',
    newTitle: 'Add a new list',
    subtitle: 'It is read on this device, and you check it before it is saved.',
    replaces:
      'A new list replaces the one you have now. You can restore the old one for {{days}} days.',
    noDiet: 'No diet of your own?',
    follow: 'Follow with a code',
  },
  camera: { title: 'Scan', text: 'Photograph the printed pages' },
  photos: {
    title: 'Pick photos',
    text: '1 to {{pages}} photos you already have',
  },
  pdf: { title: 'Open a PDF', text: 'The file your dietitian sent' },
  paste: {
    title: 'Paste text',
    text: 'From a message or an e-mail',
    subtitle: 'Copy the whole list, with the names of its meals.',
    field: 'The list’s text',
    example,
    privacy:
      'The text stays on this device. Only the meals you check are saved.',
    button: 'Paste',
    clear: 'Clear',
    cleared: 'The text was cleared.',
    read: 'Read the list',
    empty: {
      title: 'There is no text yet',
      text: 'Paste or type your list in the box below.',
    },
    tooLong: {
      title: 'This text is too long',
      text: 'Denk reads at most {{most}} characters. Keep only the part with your meals.',
    },
    noPlan: {
      title: 'No meal plan found',
      text: `Denk looks for a meal’s name followed by its foods, like this:\n\n${example}`,
    },
    noClipboard: {
      title: 'Nothing could be pasted',
      text: 'Copy your list first. If you have, press and hold in the box below and choose Paste.',
    },
  },
  manual: {
    title: 'Manual entry',
    text: 'Best for a handwritten list',
    subtitle:
      'Type each meal’s exchanges, or pick its foods. Skip the meals you don’t have; names and times come next.',
    pick: 'Pick a food',
    onTop: 'Counted on top of the numbers above:',
    empty: 'Nothing entered yet',
    mistyped: '{{name}}: a number needs correcting.',
    meals: {
      breakfast: 'Breakfast',
      midMorning: 'Mid-morning',
      lunch: 'Lunch',
      afternoon: 'Afternoon',
      dinner: 'Dinner',
      bedtime: 'Bedtime',
    },
  },
  file: {
    title: 'Open a Denk file',
    text: 'A list you exported as JSON',
    failed: 'This file could not be used',
    another: 'Choose another',
    problem: {
      tooLarge: 'It is larger than {{megabytes}} MB, the most that Denk opens.',
      notJson:
        'It is not a whole JSON file. Choose the file that Denk’s export made.',
      notDenk: 'It was not exported by Denk.',
      laterVersion: 'A newer Denk made it. Update the app and try again.',
      damaged:
        'It was changed or damaged after Denk exported it. Export the list again.',
      unreadable: 'It could not be read from this device.',
    },
  },
  settings: {
    addHint: 'From photos, a PDF, text or by hand',
    correctHint: 'If something differs from your dietitian’s paper',
    editHint: 'Meals, foods and counts',
    timesHint: 'Rename a meal, or move it',
  },
  times: {
    title: 'Meal times',
    hint: 'Reminders follow these times. Foods and amounts stay as they are.',
    everyDay: 'Change the other days too',
    saved: 'Meal times saved.',
    none: 'You have no list yet',
  },
  restore: {
    title: 'Restore previous list',
    kept: 'A replaced list is kept for {{days}} days.',
    none: 'No previous list',
    added: 'Added {{date}}',
    replaced: 'Replaced {{date}}',
    daysLeft_one: 'Last day',
    daysLeft_other: '{{count}} days left',
    action: 'Restore',
    question: 'Restore this list?',
    effect:
      'It replaces the list you use now, which is then kept for {{days}} days. What you ticked today still counts.',
    done: 'The list is restored.',
  },
};
