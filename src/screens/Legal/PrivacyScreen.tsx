import { LegalDocument, type LegalSection } from './LegalDocument';

const SECTIONS: LegalSection[] = [
  {
    title: 'Backups',
    paragraphs: [
      'Your log is left out of iCloud and Google cloud backups. If you lose this phone or remove the app, the log goes with it. To keep a copy, choose “Save a backup” in Settings.',
    ],
  },
  {
    title: 'Location',
    paragraphs: [
      'Platenote asks for your location only when you pick a place on the map, and only to centre the map. It never tracks you in the background and never saves your position. It saves the pins you choose.',
    ],
  },
  {
    title: 'What leaves this phone',
    paragraphs: [
      'When a map is shown, your phone requests map tiles for that area from Apple or Google. Their map software may also send its own diagnostics.',
      'When you drop a pin, its coordinates go to your phone’s address service, usually run by Apple or Google, to suggest an address.',
      'Purchases and plan checks go through the App Store or Google Play. We never see your payment details.',
      'Backups, spreadsheets and PDFs go only where you choose to save, share or print them. They aren’t encrypted.',
    ],
  },
  {
    title: 'Deleting your data',
    paragraphs: [
      '“Delete all data” in Settings erases your log from this phone. Only your plan and the number of visits you have created are kept.',
    ],
  },
];

export function PrivacyScreen() {
  return (
    <LegalDocument
      title="Your log is yours"
      summary="Your places, visits, scores and notes are stored only on this phone. Platenote has no accounts, servers, analytics or ads, and we collect nothing about you."
      sections={SECTIONS}
    />
  );
}
