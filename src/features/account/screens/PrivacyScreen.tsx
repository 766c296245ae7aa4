import { openURL } from 'expo-linking';
import { AppText } from '@/components/AppText';
import { BulletList } from '@/components/BulletList';
import { Button } from '@/components/Button';
import { Section } from '@/components/Layout';
import { Screen } from '@/components/Screen';
import { useTrailStore } from '@/core/trail';
import { FILE_RETENTION_DAYS } from '@/domain/common/retention';

const SECTIONS = {
  'What we collect, and why': [
    'Your mobile number or e-mail address, to sign you in and to send tickets and safety notices.',
    "Each passenger's name, age, gender, nationality and ID, to issue the pass and check it at the gate. Of an Aadhaar number, only the last four digits are kept.",
    'An ID file where the rules need one, and a vehicle number for parking.',
    'Health answers, notes for rescuers and an emergency contact, to keep the trek safe.',
    'Your position when you send an SOS, and during a trek if you turn sharing on.',
  ],
  'Who sees it': [
    "Gate staff see names, ages, the last four characters of each ID, the vehicle and the lead's contact, and ID files on the trek date. They see whether someone is cleared, never why.",
    'Administrators can read declarations and ID files. Each such read is logged.',
    "If you send an SOS or are overdue, the control room is sent your group's names and ages, who was not cleared, and the lead's contact.",
    'Razorpay handles your payment. We never see your card or UPI details.',
    "Google stores the data and serves the map. Google's terms and privacy policy, linked below, apply to the map.",
  ],
  'How long we keep it': [
    `ID files and location pings: ${FILE_RETENTION_DAYS} days after the trek. A saved passenger's ID file stays while they are saved.`,
    'Health answers and notes: one year after the trek.',
    'Bookings, payments and who accepted which waiver stay as business records.',
    'If a trek had an SOS, all its records are kept.',
  ],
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
