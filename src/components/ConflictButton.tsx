import { hasErrorCode } from '@/domain/common/errors';
import { Button } from './Button';

/** Offered after an edit conflict. The form keeps what was typed until this is pressed. */
export function ConflictButton({ error, onReload }: { error: unknown; onReload: () => void }) {
  return (
    hasErrorCode(error, 'edit_conflict') && (
      <Button label="Discard my edits and load theirs" variant="outlined" isDestructive onPress={onReload} />
    )
  );
}
