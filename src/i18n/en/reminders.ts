export const reminders = {
  title: 'Meal reminders',
  text: 'Each one lists that meal’s exchanges.',
  whileOpen: 'In a browser, reminders come only while Denk is open.',
  noList:
    'Once you add your list, its meals appear here. A list you follow has its own switch.',
  toggle: 'Reminder: {{name}}, {{when}}',
  offset: 'When to remind: {{name}}, {{when}}',
  onTime: 'On time',
  before: '{{minutes}} min before',
  notSaved: 'The change could not be saved. Try again.',
  notAllowed: 'Reminders need your permission to show notifications.',
  seeMenu: 'Open Denk to see this meal.',
  blocked: {
    title: 'Notifications are blocked',
    phone: 'You can allow this for Denk in system settings.',
    browser:
      'Allow them for this site in your browser’s settings. On an iPhone, first add Denk to the Home Screen.',
    open: 'Open system settings',
  },
  unasked: {
    text: 'Your reminders are on, but this device needs your permission to show them.',
    allow: 'Allow notifications',
  },
  exact: {
    text: 'Your phone may show reminders up to an hour late. Allow “Alarms & reminders” to get them on time.',
    allow: 'Get them on time',
  },
  leftOff: {
    title: 'Your phone has no room for every reminder',
    text: 'These will not come: {{meals}}. Turn others off to make room.',
  },
  countdown: {
    title: 'Lock screen countdown',
    text: 'Starts when your next meal is under 7 hours away, and lists its foods at meal time.',
    blocked: 'The countdown is blocked',
    next: 'Next meal',
    now: 'Meal time',
    more: 'and {{number}} more',
  },
};
