import { AppText } from '@/components/ui/AppText';
import type { ConfirmationRequest } from '@/components/ui/ConfirmationDialog';
import { type FieldChangePreview, isNotableImpact } from '@/domain/fieldImpact';
import { formatCount, formatEntryCount } from '@/utils/phrases';

import { FieldImpactCard } from './FieldImpactCard';

export function buildChangeConfirmation({
  impacts,
  deletedRecordCount,
}: FieldChangePreview): ConfirmationRequest {
  const clearedCount = impacts.reduce((sum, impact) => sum + impact.counts.cleared, 0);
  return {
    title: 'Apply these changes?',
    message:
      clearedCount > 0
        ? `${formatCount(clearedCount, 'value')} will be cleared. This can’t be undone.`
        : 'Your entries will follow the new fields.',
    confirmLabel: 'Apply changes',
    cancelLabel: 'Keep editing',
    isDestructive: clearedCount > 0,
    details: (
      <>
        {impacts.filter(isNotableImpact).map((impact) => (
          <FieldImpactCard key={impact.source.id} impact={impact} />
        ))}
        {deletedRecordCount > 0 && (
          <AppText variant="secondary" color="onSurfaceVariant">
            {`This also changes or clears values of ${formatEntryCount(deletedRecordCount)} in Recently deleted.`}
          </AppText>
        )}
      </>
    ),
  };
}
