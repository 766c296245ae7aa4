import { BulletList } from '@/components/BulletList';
import type { IconName } from '@/components/Icon';
import { Card } from '@/components/Layout';
import { ListRow } from '@/components/ListRow';
import { Screen } from '@/components/Screen';
import { FIELD_GUIDE } from '@/domain/trail';

const TOPIC_ICONS: Record<string, IconName> = {
  elephant: 'elephant',
  gaur: 'cow',
  wildDog: 'dog-side',
  leeches: 'water-outline',
  lightning: 'weather-lightning',
  mist: 'weather-fog',
};

export function FieldGuideScreen() {
  return (
    <Screen title="Field guide">
      {Object.entries(FIELD_GUIDE).map(([topic, { name, description, steps }]) => (
        <Card key={topic}>
          <ListRow icon={TOPIC_ICONS[topic] ?? 'paw'} title={name} description={description} />
          <BulletList items={steps} />
        </Card>
      ))}
    </Screen>
  );
}
