import { type ReactElement, useState } from 'react';

import { AppText } from '@/components/ui/AppText';
import { Button } from '@/components/ui/Button';
import type { ImportPlan } from '@/domain/csv/importPlan';
import type { ImportSettings } from '@/domain/csv/importSettings';
import type { ImportPlanState } from '@/hooks/csv/useImportPlan';
import { formatCount, formatEntryCount, formatList } from '@/utils/phrases';

import { ProblemSheet } from './ProblemSheet';

interface ImportFooterProps {
  planState: ImportPlanState;
  settings: ImportSettings;
  isImporting: boolean;
  onSettingsChange: (changes: Partial<ImportSettings>) => void;
  onImport: (plan: ImportPlan) => void;
}

const MAX_NAMED_COLUMN_COUNT = 2;

/** True for a file without values, whose headers can still become a new library's fields. */
function createsEmptyLibrary({ columns }: ImportPlan): boolean {
  return columns.every(({ column, fieldId }) => fieldId === null && column.filledCount === 0);
}

function getImportLabel(plan: ImportPlan): string {
  if (plan.rowIndexes.length > 0) return `Import ${formatEntryCount(plan.rowIndexes.length)}`;
  return createsEmptyLibrary(plan) ? 'Create an empty library' : 'Nothing to import';
}

/** The import button. Any problems must be reviewed on the way to it. */
export function ImportFooter(props: ImportFooterProps): ReactElement {
  const { planState, settings, isImporting, onSettingsChange, onImport } = props;
  const { plan, isPlanning, errorMessage } = planState;
  const [isSheetVisible, setIsSheetVisible] = useState(false);

  const message = errorMessage ?? plan?.blockingMessage ?? null;
  if (message !== null) {
    return (
      <>
        <AppText role="alert" variant="label" color="error" align="center">
          {message}
        </AppText>
        <Button
          label={plan ? 'Import' : 'Retry'}
          isDisabled={plan !== null}
          onPress={() => onSettingsChange({})}
        />
      </>
    );
  }
  if (!plan) return <Button label="Checking the rows" isBusy onPress={() => undefined} />;

  const importButton = (
    <Button
      label={getImportLabel(plan)}
      isDisabled={plan.rowIndexes.length === 0 && !createsEmptyLibrary(plan)}
      isBusy={isPlanning || isImporting}
      onPress={() => {
        setIsSheetVisible(false);
        onImport(plan);
      }}
    />
  );
  const unansweredLabels = plan.columns
    .filter(({ isUnanswered }) => isUnanswered)
    .map(({ column }) => `“${column.label}”`);
  return (
    <>
      {unansweredLabels.length > 0 && (
        <AppText variant="caption" color="onSurfaceVariant" align="center" numberOfLines={3}>
          {`${formatList(unansweredLabels, MAX_NAMED_COLUMN_COUNT)} will be imported as text unless you answer above.`}
        </AppText>
      )}
      {plan.problemCount === 0 ? (
        importButton
      ) : (
        <Button
          label={`Review ${formatCount(plan.problemCount, 'problem')}`}
          icon="warning-amber"
          isBusy={isPlanning || isImporting}
          onPress={() => setIsSheetVisible(true)}
        />
      )}
      <ProblemSheet
        plan={plan}
        skipsProblemRows={settings.skipsProblemRows}
        footer={importButton}
        isVisible={isSheetVisible}
        onSkipChange={(skipsProblemRows) => onSettingsChange({ skipsProblemRows })}
        onClose={() => setIsSheetVisible(false)}
      />
    </>
  );
}
