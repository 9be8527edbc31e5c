export interface LegalText {
  title: string;
  summary: string;
  sections: { heading: string; paragraphs: string[] }[];
}

/** docs/privacy.md must say the same. */
export const PRIVACY: LegalText = {
  title: 'Privacy',
  summary:
    'Earthshine collects nothing about you. It has no account, analytics, advertising or server, and it never uploads your journal.',
  sections: [
    {
      heading: 'Where your writing is',
      paragraphs: [
        'Entries, drafts and settings are in the app’s own storage on this device.',
        'A draft keeps its undo history, which holds words that you have removed. The history goes when you save or discard the draft.',
        'A deleted entry or a discarded draft waits in Recently deleted for 30 days. Delete now removes it at once.',
        'Notifications and widgets hold none of your writing.',
      ],
    },
    {
      heading: 'When it leaves the app',
      paragraphs: [
        'An export or a backup is a file that goes wherever you send it. It is not encrypted, and it holds no undo history and nothing from Recently deleted. Text that you copy goes to the clipboard.',
        'The journal is left out of iCloud and Google backups. From Android 12, a direct move to a new phone takes it along.',
      ],
    },
    {
      heading: 'Location and birthday',
      paragraphs: [
        'Both are optional. Your approximate location is read only when you ask, to work out rise and set times. Your birthday gives your signs. They are kept with your settings, so a backup or a JSON export holds them too.',
      ],
    },
    {
      heading: 'Your PIN',
      paragraphs: [
        'A PIN locks the app, but does not encrypt the journal. Your device checks a face or fingerprint, and Earthshine learns only whether it matched.',
      ],
    },
    {
      heading: 'Payment',
      paragraphs: [
        'The App Store or Google Play takes payment, under its own privacy policy. Earthshine keeps only your plan, whether it is active and until when.',
      ],
    },
    {
      heading: 'Erasing everything',
      paragraphs: [
        'Deleting the app erases the journal from this device. So does Forgot PIN, on the Lock. Files that you exported stay where you put them.',
      ],
    },
  ],
};

export const TERMS: LegalText = {
  title: 'Terms',
  summary:
    'Earthshine needs a monthly or annual subscription. What you write is yours, with or without one.',
  sections: [
    {
      heading: 'Paying and renewing',
      paragraphs: [
        'The price is shown before you subscribe. Your App Store or Google Play account is charged when you confirm, or when a free trial ends. The store decides who can have a trial.',
        'The subscription renews each month or year, and is charged again, unless you cancel at least a day before the trial or period ends.',
      ],
    },
    {
      heading: 'Cancelling',
      paragraphs: [
        'Cancel in your store account, which Manage subscription in Settings opens. Deleting the app does not cancel it. The store handles refunds.',
        'When a subscription ends, your journal stays on this device. You can still export it, back it up and restore it in Settings.',
      ],
    },
    {
      heading: 'Your journal',
      paragraphs: [
        'Earthshine claims no right to what you write, and keeps no copy elsewhere. After a lost device, a deleted app or a forgotten PIN, only a backup of your own brings the journal back.',
      ],
    },
    {
      heading: 'What the app is for',
      paragraphs: [
        'Prompts, signs and patterns are for reflection. They are not predictions or medical advice. Times in the sky are computed, and are not for navigation or safety.',
      ],
    },
    {
      heading: 'Licence',
      paragraphs: [
        'You use the app under the standard terms of the store that you got it from. Nothing here limits your rights under consumer law.',
      ],
    },
  ],
};
