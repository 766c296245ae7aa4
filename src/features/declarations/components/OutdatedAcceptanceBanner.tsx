import { Banner } from '@/components/Banner';
import { useDraftStore } from '@/core/stores/draftStore';
import { useDeclarationDraft } from '../hooks/useDeclarationDraft';

export function OutdatedAcceptanceBanner() {
  const wasAccepted = useDraftStore((state) => state.declarations.acceptanceKey !== null);
  const { submission } = useDeclarationDraft();
  if (!wasAccepted || !submission || submission.waiverAccepted) return null;
  return (
    <Banner
      tone="warning"
      message="The form or your group has changed since you accepted. Please read it and accept again."
    />
  );
}
