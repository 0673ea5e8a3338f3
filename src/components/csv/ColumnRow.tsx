import type { ReactElement } from 'react';
import { StyleSheet, useWindowDimensions, View } from 'react-native';

import { AppText } from '@/components/ui/AppText';
import { CheckboxMark } from '@/components/ui/CheckboxMark';
import { Chip } from '@/components/ui/Chip';
import { SegmentedControl } from '@/components/ui/SegmentedControl';
import { Touchable } from '@/components/ui/Touchable';
import { SIZES, SPACING } from '@/constants/tokens';
import { usePlatform } from '@/contexts/ServicesContext';
import type { PlannedColumn } from '@/domain/csv/importPlan';
import type { ColumnSetting } from '@/domain/csv/importSettings';
import { buildQuestion, formatColumnSamples } from '@/domain/csv/previewText';
import type { Convention } from '@/domain/csv/textFormats';
import { FIELD_TYPE_DEFINITIONS } from '@/domain/fieldTypes';

interface ColumnRowProps {
  setting: ColumnSetting;
  /** Undefined while the column is left out or is being planned. */
  plannedColumn: PlannedColumn | undefined;
  /** True when the column becomes a field of a new library. */
  isNewField: boolean;
  onToggle: () => void;
  onTargetPress: () => void;
  onAnswer: (convention: Convention) => void;
}

const CHECKBOX_SIZE = 20;
/** A chip that leaves less than this to the column's name wraps onto its own line. */
const MIN_TOGGLE_WIDTH = 116;

export function ColumnRow(props: ColumnRowProps): ReactElement {
  const { setting, plannedColumn, isNewField, onToggle, onTargetPress, onAnswer } = props;
  const { column, isIncluded, type, field, convention } = setting;
  const { haptics } = usePlatform();
  const { fontScale } = useWindowDimensions();
  const definition = FIELD_TYPE_DEFINITIONS[type];
  const targetLabel = isNewField ? definition.label : (field?.label ?? 'No field');
  const samples = formatColumnSamples(setting);
  const question = plannedColumn?.ambiguity && buildQuestion(plannedColumn.ambiguity);

  return (
    <View style={styles.row}>
      <View style={styles.summary}>
        <Touchable
          role="checkbox"
          aria-checked={isIncluded}
          aria-label={column.label}
          accessibilityHint={samples}
          onPress={() => {
            haptics.playSelection();
            onToggle();
          }}
          style={[styles.toggle, { flexBasis: MIN_TOGGLE_WIDTH * fontScale }]}
        >
          <CheckboxMark isChecked={isIncluded} size={CHECKBOX_SIZE} />
          <View style={styles.texts}>
            <AppText
              variant="bodyMedium"
              color={isIncluded ? 'onSurface' : 'onSurfaceVariant'}
              numberOfLines={2}
            >
              {column.label}
            </AppText>
            <AppText variant="caption" color="onSurfaceVariant" numberOfLines={1}>
              {samples}
            </AppText>
          </View>
        </Touchable>
        <View style={styles.target}>
          <Chip
            label={targetLabel}
            aria-label={`${isNewField ? 'Type of' : 'Field for'} ${column.label}, ${targetLabel}`}
            icon={isNewField || field ? definition.icon : undefined}
            trailingIcon="arrow-drop-down"
            onPress={onTargetPress}
          />
        </View>
      </View>
      {question && (
        <View style={styles.details}>
          <AppText variant="captionMedium" color="onSurfaceVariant">
            {question.text}
          </AppText>
          <SegmentedControl
            label={question.text}
            options={question.answers}
            value={convention ?? null}
            onChange={onAnswer}
          />
        </View>
      )}
      {plannedColumn?.hasInvalidCell && (
        <AppText variant="captionMedium" color="error" style={styles.details}>
          {`Some values don’t fit this ${isNewField ? 'type' : 'field'}.`}
        </AppText>
      )}
    </View>
  );
}

const styles = StyleSheet.create({
  row: { paddingHorizontal: SPACING.lg, paddingVertical: SPACING.sm },
  summary: { flexDirection: 'row', flexWrap: 'wrap', alignItems: 'center', columnGap: SPACING.sm },
  toggle: {
    flexGrow: 1,
    flexShrink: 1,
    minHeight: SIZES.touchTarget,
    flexDirection: 'row',
    alignItems: 'center',
    gap: SPACING.md,
  },
  texts: { flex: 1 },
  target: { maxWidth: '100%', marginStart: 'auto' },
  details: { gap: SPACING.xs, marginStart: CHECKBOX_SIZE + SPACING.md, paddingVertical: SPACING.xs },
});
