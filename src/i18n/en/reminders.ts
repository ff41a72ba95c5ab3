export const reminders = {
  whileOpen: 'In a browser, reminders come only while Denk is open.',
  blocked: {
    title: 'Notifications are blocked',
    phone: 'Allow them for Denk in system settings to get reminders.',
    browser:
      'Allow them for this site in your browser’s settings. On an iPhone, first add Denk to the Home Screen.',
    open: 'Open system settings',
  },
};
