import type { ReactElement } from 'react';
import { StyleSheet, View } from 'react-native';

import { AppText } from '@/components/ui/AppText';
import { Icon } from '@/components/ui/Icon';
import { Stars } from '@/components/ui/Stars';
import { Tag } from '@/components/ui/Tag';
import { useLocale } from '@/contexts/ServicesContext';
import { formatValue, toStringList } from '@/domain/fieldValues';
import { formatDateTime, formatDay } from '@/domain/values/dates';

import { CopyButton } from '../CopyButton';
import type { FieldDisplayProps } from '../fieldProps';
import { DisplayRow } from './DisplayRow';

export function PlainDisplay({ field, value }: FieldDisplayProps): ReactElement {
  const locale = useLocale();
  return (
    <DisplayRow label={field.label}>
      <AppText selectable>{formatValue(field, value, locale)}</AppText>
    </DisplayRow>
  );
}

export function TextDisplay({ field, value }: FieldDisplayProps): ReactElement {
  const text = String(value);
  return (
    <DisplayRow label={field.label} actions={<CopyButton field={field} text={text} />}>
      <AppText selectable>{text}</AppText>
    </DisplayRow>
  );
}

export function DateDisplay({ field, value }: FieldDisplayProps): ReactElement {
  const locale = useLocale();
  const formatDate = field.type === 'dateTime' ? formatDateTime : formatDay;
  return (
    <DisplayRow label={field.label}>
      <AppText selectable>{formatDate(String(value), 'full', locale)}</AppText>
    </DisplayRow>
  );
}

export function CheckboxDisplay({ field, value }: FieldDisplayProps): ReactElement {
  const locale = useLocale();
  return (
    <DisplayRow label={field.label}>
      <View style={styles.inline}>
        {value === true ? (
          <Icon name="check-circle" size={20} color="success" />
        ) : (
          <Icon name="radio-button-unchecked" size={20} color="outline" />
        )}
        <AppText>{formatValue(field, value, locale)}</AppText>
      </View>
    </DisplayRow>
  );
}

export function ChoiceDisplay({ field, value }: FieldDisplayProps): ReactElement {
  return (
    <DisplayRow label={field.label}>
      <View style={styles.inline}>
        {toStringList(value).map((choice) => (
          <Tag key={choice} label={choice} />
        ))}
      </View>
    </DisplayRow>
  );
}

export function RatingDisplay({ field, value }: FieldDisplayProps): ReactElement {
  return (
    <DisplayRow label={field.label}>
      <Stars rating={Number(value)} size={20} />
    </DisplayRow>
  );
}

const styles = StyleSheet.create({
  inline: { flexDirection: 'row', flexWrap: 'wrap', alignItems: 'center', gap: 6 },
});
