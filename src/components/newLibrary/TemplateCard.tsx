import type { ReactElement } from 'react';

import { AppText } from '@/components/ui/AppText';
import { getCardStyle } from '@/components/ui/Card';
import { LibraryTile } from '@/components/ui/IconTile';
import { Touchable } from '@/components/ui/Touchable';
import { SPACING } from '@/constants/tokens';
import { createStylesHook } from '@/contexts/ThemeContext';
import type { Template } from '@/types/library';

interface TemplateCardProps {
  template: Template;
  onPress: () => void;
}

const LISTED_FIELD_COUNT = 4;

function describeFields({ fields }: Template): string {
  return fields
    .slice(0, LISTED_FIELD_COUNT)
    .map(({ label }, index) => (index === 0 ? label : label.toLowerCase()))
    .join(', ');
}

export function TemplateCard({ template, onPress }: TemplateCardProps): ReactElement {
  const styles = useStyles();
  const description = describeFields(template);
  return (
    <Touchable
      aria-label={template.name}
      accessibilityHint={description}
      onPress={onPress}
      style={styles.card}
    >
      <LibraryTile icon={template.icon} size={40} />
      <AppText variant="bodyStrong" style={styles.name}>
        {template.name}
      </AppText>
      <AppText variant="caption" color="onSurfaceVariant">
        {description}
      </AppText>
    </Touchable>
  );
}

const useStyles = createStylesHook(({ colors }) => ({
  card: { ...getCardStyle(colors), flexGrow: 1, padding: 14 },
  name: { marginTop: SPACING.sm },
}));
