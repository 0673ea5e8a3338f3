import type { ReactElement } from 'react';
import { View } from 'react-native';

import { AppText } from '@/components/ui/AppText';
import { Notice } from '@/components/ui/Notice';
import { StatisticsRow } from '@/components/ui/StatisticsRow';
import { RADII, SPACING } from '@/constants/tokens';
import { createStylesHook } from '@/contexts/ThemeContext';
import type { FieldImpact } from '@/domain/fieldImpact';
import { FIELD_TYPE_DEFINITIONS, isImageField, isSecretField } from '@/domain/fieldTypes';
import { formatInteger } from '@/utils/phrases';

interface FieldImpactCardProps {
  impact: FieldImpact;
}

function describeChange({ source, target }: FieldImpact): string {
  if (!target) return 'Field removed';
  if (target.type === source.type) return 'Options changed';
  return `From ${FIELD_TYPE_DEFINITIONS[source.type].label} to ${FIELD_TYPE_DEFINITIONS[target.type].label}`;
}

function getWarning({ source, target, counts }: FieldImpact): string | undefined {
  if (isSecretField(source) && target && !isImageField(target)) {
    return 'These secrets will no longer be hidden. They can show in lists and search.';
  }
  return isImageField(source) && counts.cleared > 0 ? 'The photos in this field will be deleted.' : undefined;
}

export function FieldImpactCard({ impact }: FieldImpactCardProps): ReactElement {
  const styles = useStyles();
  const { source, target, counts } = impact;
  const examples = [...impact.examples.changed, ...impact.examples.cleared];
  const warning = getWarning(impact);
  return (
    <View style={styles.card}>
      <View>
        <AppText variant="bodyStrong">{(target ?? source).label}</AppText>
        <AppText variant="secondary" color="onSurfaceVariant">
          {describeChange(impact)}
        </AppText>
      </View>
      <StatisticsRow
        statistics={[
          { label: 'Kept', value: formatInteger(counts.kept) },
          { label: 'Changed', value: formatInteger(counts.changed) },
          { label: 'Cleared', value: formatInteger(counts.cleared) },
        ]}
      />
      {examples.length > 0 && (
        <View style={styles.examples}>
          {examples.map(({ before, after }, index) => (
            <AppText key={index} variant="secondary" color={after === null ? 'error' : 'onSurfaceVariant'}>
              {after === null ? `“${before}” is cleared` : `“${before}” becomes “${after}”`}
            </AppText>
          ))}
        </View>
      )}
      {warning !== undefined && <Notice tone="warning" message={warning} />}
    </View>
  );
}

const useStyles = createStylesHook(({ colors }) => ({
  card: { gap: SPACING.md, padding: 14, borderRadius: RADII.card, backgroundColor: colors.background },
  examples: { gap: 2, paddingTop: SPACING.md, borderTopWidth: 1, borderTopColor: colors.divider },
}));
