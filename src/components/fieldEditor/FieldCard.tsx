import { memo, type ReactElement } from 'react';
import { type AccessibilityActionEvent, type LayoutChangeEvent, View } from 'react-native';

import { announceMove } from '@/components/reorder/announceMove';
import { DragHandle } from '@/components/reorder/SortableList';
import { AppText } from '@/components/ui/AppText';
import { Card } from '@/components/ui/Card';
import { Icon } from '@/components/ui/Icon';
import { Touchable } from '@/components/ui/Touchable';
import { RADII, SPACING } from '@/constants/tokens';
import { createStylesHook } from '@/contexts/ThemeContext';
import { FIELD_TYPE_DEFINITIONS } from '@/domain/fieldTypes';

import { FieldInputs, type FieldInputsProps } from './FieldInputs';

export interface FieldCardProps extends FieldInputsProps {
  fieldCount: number;
  isExpanded: boolean;
  onExpand: (fieldId: string | null) => void;
  onHeaderLayout: (event: LayoutChangeEvent) => void;
}

/** Memoized, so that a keystroke renders only the field that it changes. */
export const FieldCard = memo(function FieldCard(props: FieldCardProps): ReactElement {
  const { fieldCount, isExpanded, onExpand, onHeaderLayout, ...inputProps } = props;
  const { field, index, actions, labelError, optionsError } = inputProps;
  const styles = useStyles();
  const { label: typeLabel, icon } = FIELD_TYPE_DEFINITIONS[field.type];
  const title = field.label.trim() || 'New field';
  const description = field.required && field.type !== 'checkbox' ? `${typeLabel} · Required` : typeLabel;
  const collapsedError = isExpanded ? undefined : (labelError ?? optionsError);

  const moveActions = [
    ...(index > 0 ? [{ name: 'moveUp', label: 'Move up' }] : []),
    ...(index < fieldCount - 1 ? [{ name: 'moveDown', label: 'Move down' }] : []),
  ];
  const runMoveAction = ({ nativeEvent }: AccessibilityActionEvent): void => {
    const toIndex = nativeEvent.actionName === 'moveUp' ? index - 1 : index + 1;
    actions.moveField(index, toIndex);
    announceMove(toIndex, fieldCount);
  };

  return (
    <Card isPadded={false}>
      {isExpanded && <View style={styles.border} />}
      {collapsedError !== undefined && <View style={[styles.border, styles.errorBorder]} />}
      <View style={styles.header} onLayout={onHeaderLayout}>
        <DragHandle />
        <Touchable
          aria-label={`${title}, ${collapsedError ?? description}`}
          aria-expanded={isExpanded}
          accessibilityActions={moveActions}
          onAccessibilityAction={runMoveAction}
          onPress={() => onExpand(isExpanded ? null : field.id)}
          style={styles.summary}
        >
          <View style={styles.typeTile}>
            <Icon name={icon} size={20} />
          </View>
          <View style={styles.texts}>
            <AppText
              variant="bodyMedium"
              color={field.label === '' ? 'onSurfaceVariant' : 'onSurface'}
              numberOfLines={1}
            >
              {title}
            </AppText>
            <AppText
              variant="caption"
              color={collapsedError === undefined ? 'onSurfaceVariant' : 'error'}
              numberOfLines={1}
            >
              {collapsedError ?? description}
            </AppText>
          </View>
          <Icon name={isExpanded ? 'expand-less' : 'expand-more'} size={24} />
        </Touchable>
      </View>
      {isExpanded && <FieldInputs {...inputProps} />}
    </Card>
  );
});

const useStyles = createStylesHook(({ colors }) => ({
  border: {
    position: 'absolute',
    inset: 0,
    borderRadius: RADII.card,
    borderWidth: 1,
    borderColor: colors.outline,
    pointerEvents: 'none',
  },
  errorBorder: { borderColor: colors.error },
  header: { flexDirection: 'row', alignItems: 'center' },
  summary: {
    flex: 1,
    flexDirection: 'row',
    alignItems: 'center',
    gap: 10,
    paddingEnd: SPACING.md,
    paddingVertical: 10,
  },
  typeTile: { padding: SPACING.sm, borderRadius: 10, backgroundColor: colors.surfaceVariant },
  texts: { flex: 1 },
}));
