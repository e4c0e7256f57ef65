interface LegalDocument {
  title: string;
  sections: {heading: string; text: string}[];
}

const privacy: LegalDocument = {
  title: 'Privacy',
  sections: [
    {
      heading: 'Your runs stay on this phone',
      text: 'Evenstride has no accounts, ads or analytics. Your routes, runs, plans and settings are stored on this phone. Runs are left out of cloud backups, so deleting the app deletes them.',
    },
    {
      heading: 'Location',
      text: 'Location is read from the moment you tap to start a run until you finish it, also with the screen locked. It is never sent anywhere.',
    },
    {
      heading: 'AI summaries',
      text: "Only when you ask for a summary, the run's type, distance, time, splits, segment results and cue count go to our server, where our own language model writes the text. No location, date, name or note is included, and the server keeps nothing.",
    },
    {
      heading: 'Your store receipt',
      text: 'A summary request carries your App Store or Google Play receipt, the one identifier that leaves this phone. Our server uses it only to learn whether Premium is active, which for a Google Play receipt means asking Google. It is never stored, logged or shown to the language model.',
    },
    {
      heading: 'Deleting your data',
      text: '“Delete all data” in Settings erases every run, plan and setting from this phone.',
    },
  ],
};

const terms: LegalDocument = {
  title: 'Terms',
  sections: [
    {
      heading: 'Premium',
      text: 'Premium unlocks interval sessions and AI summaries. Steady runs, coaching and history are free.',
    },
    {
      heading: 'Payment and renewal',
      text: 'Your store account is charged when you confirm the purchase, or when a free trial ends. The subscription renews for the same period unless you cancel at least 24 hours before it ends.',
    },
    {
      heading: 'Cancelling and refunds',
      text: "Cancel in your App Store or Google Play subscriptions; deleting the app doesn't cancel. The store handles refunds. When Premium ends, your runs, summaries and interval plans stay readable.",
    },
    {
      heading: 'Run safely',
      text: "Evenstride gives no medical advice. GPS measurements and AI summaries can be wrong. Watch your surroundings, and stop if you don't feel well.",
    },
  ],
};

export const LEGAL_DOCUMENTS = {privacy, terms};
