import { openURL } from 'expo-linking';
import { AppText } from '@/components/AppText';
import { BulletList } from '@/components/BulletList';
import { Button } from '@/components/Button';
import { Section } from '@/components/Layout';
import { Screen } from '@/components/Screen';
import { useTrailStore } from '@/core/trail';
import {
  FILE_RETENTION_DAYS,
  MESSAGE_RETENTION_DAYS,
  UNPAID_RETENTION_DAYS,
} from '@/domain/common/retention';
import { ACCOUNT_DELETION_EFFECTS } from '../accountDeletion';

const SECTIONS = {
  'What we collect, and why': [
    'Your mobile number or e-mail address, to sign you in and to send tickets, offers from a waiting list and safety notices.',
    "Each passenger's name, age, gender, nationality and ID, to issue the pass and check it at the gate. Of an Aadhaar number, only the last four digits are kept.",
    'An ID file where the rules need one, and a vehicle number for parking.',
    "Health answers, notes for rescuers, an emergency contact, a number for the day, and a parent's name and phone for a child who comes without them, to keep the trek safe.",
    'Your position when you send an SOS or report an animal, and during a trek if you turn sharing on.',
    'If the app fails, the kind of error and where in the code it happened, with nothing that you typed.',
  ],
  'Who sees it': [
    "Gate staff see names, ages, the last four characters of each ID, the vehicle and the organiser's contact, and ID files on the trek date. They see whether someone is cleared, never why.",
    'Administrators see bookings, payments, shared positions and who reported an animal. They can read declarations and ID files, and each such read is logged.',
    "If you join by invitation, the organiser sees whether you are cleared, never your answers. You see the others' names and the vehicle, and nothing else about them.",
    'If you send an SOS or are overdue, the control room is sent the names and ages of those who are out, a contact, the vehicle and the last position.',
    'Razorpay handles your payment. We never see your card or UPI details.',
    "Google stores the data and serves the map. Google's terms and privacy policy, linked below, apply to the map.",
  ],
  'How long we keep it': [
    `ID files, shared positions and the number for the day: ${FILE_RETENTION_DAYS} days after the trek. ID numbers in the booking are then cut to four characters. A saved passenger keeps their number and file while they are saved.`,
    "Health answers, notes, emergency contacts and a parent's details: one year after the trek.",
    `A booking that was never paid: ${UNPAID_RETENTION_DAYS} days after its hold, once no payment can arrive. If a payment was refunded, the payer's name and contact stay.`,
    `Alerts, records of messages sent, animal reports and the gate phones' reports: ${MESSAGE_RETENTION_DAYS} days.`,
    "Paid bookings stay as business records: names, ages, the organiser's contact, the vehicle, payments, entry and exit times, and who accepted which waiver.",
    'If a trek had an SOS, its booking, declarations, ID files and positions are kept whole.',
  ],
  'If you delete your account': ACCOUNT_DELETION_EFFECTS,
  'Your choices': [
    'Change or remove saved passengers, vehicles and your emergency contact in Profile.',
    'Turn location sharing off at any time.',
    'Delete your account in Profile to withdraw your consent.',
    "A child's details need the agreement of a parent or legal guardian.",
  ],
};

export function PrivacyScreen() {
  const trek = useTrailStore((state) => state.trek);
  return (
    <Screen title="Privacy notice">
      <AppText>
        {trek?.operatorName ?? 'The trail operator'} runs this service and is responsible for your data.
      </AppText>
      {Object.entries(SECTIONS).map(([title, items]) => (
        <Section key={title} title={title}>
          <BulletList items={items} />
        </Section>
      ))}
      <Section title="Questions and complaints">
        <AppText selectable>
          To see, correct or erase your data, write to {trek?.privacyContact ?? 'the trail office'}. If the
          answer does not satisfy you, you can complain to the Data Protection Board of India.
        </AppText>
      </Section>
      <Button
        label="Google Maps terms"
        icon="open-in-new"
        variant="text"
        isCompact
        onPress={() => openURL('https://maps.google.com/help/terms_maps/')}
      />
      <Button
        label="Google privacy policy"
        icon="open-in-new"
        variant="text"
        isCompact
        onPress={() => openURL('https://policies.google.com/privacy')}
      />
    </Screen>
  );
}
