import { ContactButton } from '@/components/ContactButton';
import type { IconName } from '@/components/Icon';
import { Card, Section } from '@/components/Layout';
import { ListRow } from '@/components/ListRow';
import { useTrailStore } from '@/core/trail';
import { toTrailDate } from '@/domain/common/time';
import { listBriefingItems } from '@/domain/trail';
import { DayForecastRow } from './WeatherPanel';

const ICONS: Record<ReturnType<typeof listBriefingItems>[number]['label'], IconName> = {
  Report: 'clock-check-outline',
  'Meeting point': 'map-marker-outline',
  Bring: 'bag-personal-outline',
  'The fare includes': 'ticket-outline',
  'Help number': 'phone-outline',
};

/** With `startsAt`, it gives that trip's reporting time and forecast. */
export function Briefing({ startsAt }: { startsAt?: number }) {
  const trek = useTrailStore((state) => state.trek);
  const items = listBriefingItems(trek, startsAt);
  if (!trek || items.length === 0) return null;
  return (
    <Section title="Before you go">
      <Card>
        {items.map(({ label, text }) => (
          <ListRow
            key={label}
            icon={ICONS[label]}
            title={label}
            description={text}
            trailing={
              label === 'Help number' && (
                <ContactButton contact={trek.helpPhone} label="Call" accessibleLabel="Call the help number" />
              )
            }
          />
        ))}
        {startsAt !== undefined && <DayForecastRow date={toTrailDate(startsAt)} />}
      </Card>
    </Section>
  );
}
