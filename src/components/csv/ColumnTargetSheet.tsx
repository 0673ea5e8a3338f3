import type { ReactElement } from 'react';

import { OptionSheet, type SheetOption } from '@/components/ui/OptionSheet';
import {
  type ColumnSetting,
  listImportableFields,
  setColumnField,
  updateColumnSetting,
} from '@/domain/csv/importSettings';
import { FIELD_TYPE_DEFINITIONS, isImageField } from '@/domain/fieldTypes';
import { findField } from '@/domain/fieldValues';
import { type Field, FIELD_TYPES } from '@/types/field';

interface ColumnTargetSheetProps {
  setting: ColumnSetting;
  settings: readonly ColumnSetting[];
  /** Null for a new library. */
  fields: readonly Field[] | null;
  isVisible: boolean;
  onChange: (settings: ColumnSetting[]) => void;
  onClose: () => void;
}

const TYPE_OPTIONS = FIELD_TYPES.filter((type) => !isImageField({ type })).map((type) => {
  const { label, icon } = FIELD_TYPE_DEFINITIONS[type];
  return { value: type, label, icon };
});

function listFieldOptions(fields: readonly Field[]): SheetOption<string | null>[] {
  return [
    ...listImportableFields(fields).map(({ id, label, type }) => ({
      value: id,
      label,
      icon: FIELD_TYPE_DEFINITIONS[type].icon,
    })),
    { value: null, label: 'Don’t import', icon: 'block' },
  ];
}

/** Chooses a column's type in a new library, or its field in an existing one. */
export function ColumnTargetSheet({
  setting,
  settings,
  fields,
  onChange,
  ...sheetProps
}: ColumnTargetSheetProps): ReactElement {
  const { column } = setting;
  return fields ? (
    <OptionSheet
      {...sheetProps}
      title={`Field for ${column.label}`}
      options={listFieldOptions(fields)}
      value={setting.field?.id ?? null}
      onChange={(fieldId) => onChange(setColumnField(settings, column, findField(fields, fieldId) ?? null))}
    />
  ) : (
    <OptionSheet
      {...sheetProps}
      title={`Type of ${column.label}`}
      options={TYPE_OPTIONS}
      value={setting.type}
      onChange={(type) => onChange(updateColumnSetting(settings, column, { type, isIncluded: true }))}
    />
  );
}
