import { type ReactElement, type ReactNode, useMemo } from 'react';
import { Text } from 'react-native';

import { AppText } from '@/components/ui/AppText';
import { Touchable } from '@/components/ui/Touchable';
import { SIZES, SPACING, TEXT_VARIANTS } from '@/constants/tokens';
import { useLocale } from '@/contexts/ServicesContext';
import { createStylesHook } from '@/contexts/ThemeContext';
import { buildSearchExcerpt, joinSegments, type TextSegment } from '@/domain/searchExcerpts';
import type { Field } from '@/types/field';
import type { RecordValues } from '@/types/record';

interface SearchResultRowProps {
  fields: readonly Field[];
  values: RecordValues;
  words: readonly string[];
  onPress: () => void;
}

function HighlightedText({ segments }: { segments: readonly TextSegment[] }): ReactNode {
  const styles = useStyles();
  return segments.map(({ text, isMatch }, index) =>
    isMatch ? (
      <Text key={index} testID="search-match" style={styles.match}>
        {text}
      </Text>
    ) : (
      text
    ),
  );
}

/** Its accessible name is the record's title, and its hint the lines below. */
export function SearchResultRow({ fields, values, words, onPress }: SearchResultRowProps): ReactElement {
  const styles = useStyles();
  const locale = useLocale();
  const { title, details } = useMemo(
    () => buildSearchExcerpt(fields, values, words, locale),
    [fields, values, words, locale],
  );
  return (
    <Touchable
      aria-label={joinSegments(title)}
      accessibilityHint={details.map(joinSegments).join('. ')}
      onPress={onPress}
      style={styles.row}
    >
      <AppText variant="bodyStrong" numberOfLines={2}>
        <HighlightedText segments={title} />
      </AppText>
      {details.map((segments, index) => (
        <AppText key={index} variant="secondary" color="onSurfaceVariant" numberOfLines={2}>
          <HighlightedText segments={segments} />
        </AppText>
      ))}
    </Touchable>
  );
}

const useStyles = createStylesHook(({ colors }) => ({
  row: {
    minHeight: SIZES.button,
    justifyContent: 'center',
    gap: 2,
    paddingHorizontal: SPACING.lg,
    paddingVertical: SPACING.md,
  },
  match: {
    fontFamily: TEXT_VARIANTS.bodyStrong.fontFamily,
    color: colors.onTagContainer,
    backgroundColor: colors.tagContainer,
  },
}));
