export const swap = {
  title: 'Swap {{group}} ×{{total}}',
  onList: 'Instead of {{food}}',
  modes: 'Kind of swap',
  mode: { one: 'One food', split: 'Split' },
  addAnother: 'Add another food',
  full: 'This splits over {{most}} foods at most. To take one out, lower it to zero.',
  sum: {
    tooFew: 'Choose at least two foods',
    even: 'Adds up: {{sum}} of {{total}}',
    under: '{{sum}} of {{total}}: add {{gap}} more',
    over: '{{sum}} of {{total}}: take {{gap}} away',
  },
  save: 'Save swap',
  saved: 'Swapped to {{food}}',
  undone: 'Swap undone. The food on your list is back.',
  offer: 'Choose {{name}} instead',
  refused: {
    starred:
      'Starred fruit raises blood sugar fast, so it is limited to 1 portion a day. This choice would take the day’s menu over that.',
    dayClosed: 'This day can no longer be changed.',
    changed:
      'This item has changed meanwhile. Close this window and try again.',
  },
  notUndone: {
    starred:
      'Not undone: it would make more than 1 portion of starred fruit for the day. Untick this item first.',
    dayClosed: 'Not undone: this day can no longer be changed.',
    changed: 'Not undone: this item has changed meanwhile.',
  },
};
