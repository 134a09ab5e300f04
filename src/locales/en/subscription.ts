export const subscription = {
  title: 'Afterbell Plus',
  headlines: {
    active: 'You have Afterbell Plus',
    inactive: 'Make your hours count',
    suspended: 'Your subscription is on hold',
    unverified: 'Plus is paused',
  },
  introductions: {
    inactive: 'Show where the extra time goes.',
    suspended: 'You paused it, or a payment failed. Resume it in the store to get Plus back.',
    unverified:
      'Your subscription could not be confirmed. Go online and check that the date on this device is right.',
  },
  benefits: {
    reports: {
      title: 'Advanced reports',
      message: 'Running balance, places, evenings and weekends, long days and short rests',
    },
    pdf: { title: 'PDF report', message: 'Ready to hand to school management' },
    iosWidgets: {
      title: 'Widgets, watch and Siri',
      message: 'Start a timer without opening the app',
    },
    androidWidgets: {
      title: 'Widget and shortcuts',
      message: 'Start a timer from your home screen',
    },
    otherWidgets: {
      title: 'Widgets on your phone',
      message: 'When that phone subscribes or is linked',
    },
    sync: { title: 'Sync', message: 'The same entries on all your devices' },
  },
  alwaysFree: {
    title: 'Your hours stay yours',
    message:
      'Recording, your week, basic reports, CSV export and backups are always free, with or without Plus.',
  },
  statuses: {
    active: 'Active',
    inactive: 'Not subscribed',
    suspended: 'On hold',
    unverified: 'Could not be confirmed',
  },
  paidUntil: 'paid until %{date}',
  choosePlan: 'Plan',
  plans: { yearly: 'Yearly', monthly: 'Monthly' },
  prices: { yearly: '%{price} a year', monthly: '%{price} a month' },
  saving: 'Save %{percent}%',
  renewal: 'Renews at %{price} until you cancel.',
  subscribe: 'Subscribe',
  restore: 'Restore purchases',
  restoring: 'Asking the store…',
  manage: 'Manage subscription',
  loadingPrices: 'Loading prices…',
  pricesFailed: 'The prices could not be loaded. Check your connection and try again.',
  notSold: 'The store does not offer Afterbell Plus for your account at the moment.',
  noStorefront:
    'This device has no app store that Afterbell can use, so Plus cannot be bought or restored here. A subscription from your phone does not carry over, but you can restore a backup there and use Plus with these hours.',
  link: {
    explanation:
      'Plus cannot be bought on this device. Subscribe on your phone, set up Sync in its Settings, and type its code here. One subscription covers all linked devices.',
    action: 'Link to my phone',
    elsewhere: 'I have Plus on another device',
    waiting:
      'Plus comes to this device from your linked phone. Open Afterbell there with an active subscription, and be online on both.',
    source: 'From a linked device',
  },
  outcomes: {
    active: 'Your subscription is active.',
    notFound: 'The store has no active subscription for this account.',
    suspended: 'Your subscription is on hold. Resume it under “Manage subscription”.',
    pending: 'Your purchase is waiting for payment or approval. Plus starts once it is confirmed.',
    cancelled: 'Cancelled. Nothing has changed.',
    refused: 'The store declined this. Check your account and payment method there.',
    unreachable: 'The store could not be reached. Check your connection and try again.',
  },
  terms:
    'Payment is charged to your %{store} account when you confirm. The subscription renews automatically for the same period unless you cancel in your account settings at least 24 hours before the period ends. It covers all your devices that use this account or are linked by Sync.',
  termsOfUse: 'Terms of use',
  privacy: 'Privacy policy',
};
