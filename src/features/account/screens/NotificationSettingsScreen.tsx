import { useState } from 'react';
import { AppText } from '@/components/AppText';
import { ErrorBanner } from '@/components/Banner';
import { Card } from '@/components/Layout';
import { Screen } from '@/components/Screen';
import { SwitchRow } from '@/components/Toggles';
import { savePreferences, useProfileStore } from '@/core/account';
import { OPTIONAL_CATEGORIES, type OptionalCategory } from '@/domain/alert';
import { NotificationPrompt } from '@/features/alert';

const CATEGORY_LABELS: Record<OptionalCategory, string> = {
  notice: 'General notices',
  wildlife: 'Wildlife advisories',
  weather: 'Weather alerts',
  safety: 'Safety notices',
  booking: 'Booking updates',
  reminder: 'Trek reminders',
};

export function NotificationSettingsScreen() {
  const mutedCategories = useProfileStore((state) => state.preferences.mutedCategories);
  const [error, setError] = useState<unknown>(null);

  // Saves can overlap: Firestore applies each one locally before the server confirms it.
  function setCategoryEnabled(category: OptionalCategory, isEnabled: boolean): void {
    const otherCategories = mutedCategories.filter((mutedCategory) => mutedCategory !== category);
    setError(null);
    savePreferences({ mutedCategories: isEnabled ? otherCategories : [...otherCategories, category] }).catch(
      setError,
    );
  }

  return (
    <Screen title="Notifications">
      <NotificationPrompt shouldExplainDenial />
      <ErrorBanner error={error} />
      <Card gap="none">
        {OPTIONAL_CATEGORIES.map((category) => (
          <SwitchRow
            key={category}
            label={CATEGORY_LABELS[category]}
            value={!mutedCategories.includes(category)}
            onChange={(isEnabled) => setCategoryEnabled(category, isEnabled)}
          />
        ))}
      </Card>
      <AppText variant="caption">
        Closures and critical notices cannot be muted. Whatever you mute still appears in Alerts.
      </AppText>
    </Screen>
  );
}
