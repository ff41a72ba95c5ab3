export const history = {
  title: 'History',
  today: 'Today',
  notRecorded: 'Not recorded',
  notRecordedText:
    'Nothing was ticked on this day, so Denk does not know what was eaten.',
  noList: 'You had no list in Denk on this day.',
  empty: {
    title: 'Nothing recorded yet',
    text: 'Tick what you eat, and each day’s results will appear here.',
  },
  unknown: {
    title: 'This day is not in your history',
    text: 'History holds the last {{days}} days.',
    action: 'Open History',
  },
  chart: {
    title: 'Last {{days}} days',
    average: 'average {{total}}',
    legend:
      'Each bar is a day, and a full bar means that all of its allowance was ticked. A dot is a day not recorded. Averages leave those days, and today, out.',
    over: 'A mark above a bar means more than the allowance.',
    row: '{{group}}. Days in full: {{even}}. Days under: {{under}}. Days over: {{over}}.',
  },
  visit: {
    title: 'PDF for your dietitian',
    text: 'One page to take to your visit',
  },
};
