import type { ReactElement, ReactNode } from 'react';
import { StyleSheet, View } from 'react-native';

import { AppText } from '@/components/ui/AppText';
import { BottomSheet } from '@/components/ui/BottomSheet';
import { RowGroup } from '@/components/ui/RowGroup';
import { SwitchRow } from '@/components/ui/SelectionRows';
import { SPACING } from '@/constants/tokens';
import type { ImportPlan } from '@/domain/csv/importPlan';
import { formatCount, formatInteger } from '@/utils/phrases';

interface ProblemSheetProps {
  plan: ImportPlan;
  skipsProblemRows: boolean;
  footer: ReactNode;
  isVisible: boolean;
  onSkipChange: (skipsProblemRows: boolean) => void;
  onClose: () => void;
}

export function ProblemSheet({
  plan,
  skipsProblemRows,
  onSkipChange,
  ...sheetProps
}: ProblemSheetProps): ReactElement {
  const { problems, problemCount, problemRowCount } = plan;
  const unlistedCount = problemCount - problems.length;
  const skippedLineNumbers = new Set(
    problems.filter(({ isRowSkipped }) => isRowSkipped).map(({ lineNumber }) => lineNumber),
  );
  return (
    <BottomSheet title={`${formatCount(problemRowCount, 'row has', 'rows have')} a problem`} {...sheetProps}>
      <AppText variant="secondary" color="onSurfaceVariant">
        To keep everything, go back and change the columns, or correct the file and choose it again.
      </AppText>
      <RowGroup>
        <SwitchRow
          label="Skip rows with a problem"
          isChecked={skipsProblemRows}
          onPress={() => onSkipChange(!skipsProblemRows)}
        />
      </RowGroup>
      <RowGroup>
        {problems.map(({ lineNumber, message }, index) => (
          <View key={index} accessible style={styles.problem}>
            <View style={styles.heading}>
              <AppText variant="labelStrong">{`Line ${formatInteger(lineNumber)}`}</AppText>
              <AppText variant="captionMedium" color="error">
                {skipsProblemRows || skippedLineNumbers.has(lineNumber) ? 'Row skipped' : 'Value left out'}
              </AppText>
            </View>
            <AppText variant="secondary" color="onSurfaceVariant">
              {message}
            </AppText>
          </View>
        ))}
      </RowGroup>
      {unlistedCount > 0 && (
        <AppText variant="secondary" color="onSurfaceVariant" align="center">
          {`And ${formatCount(unlistedCount, 'more problem')}`}
        </AppText>
      )}
    </BottomSheet>
  );
}

const styles = StyleSheet.create({
  problem: { gap: 2, paddingHorizontal: SPACING.lg, paddingVertical: SPACING.md },
  heading: {
    flexDirection: 'row',
    flexWrap: 'wrap',
    alignItems: 'center',
    justifyContent: 'space-between',
    columnGap: SPACING.sm,
  },
});
