import { type ReactElement, useState } from 'react';

import { OptionSheet, type SheetOption } from '@/components/ui/OptionSheet';
import { Row } from '@/components/ui/Row';
import { RowGroup } from '@/components/ui/RowGroup';
import { HEADER_CANDIDATE_COUNT } from '@/domain/csv/headerRow';
import { formatRowSamples } from '@/domain/csv/previewText';
import type { ImportPreview } from '@/services/csv/importPreview';

interface HeaderRowPickerProps {
  preview: ImportPreview;
  onChange: (headerRowIndex: number | null) => void;
}

function listHeaderOptions({
  file,
  settings,
  detectedHeaderRowIndex,
}: ImportPreview): SheetOption<number | null>[] {
  const firstDataRowIndex = (detectedHeaderRowIndex ?? -1) + 1;
  return [
    { value: null, label: 'None', description: 'Every row is an entry.' },
    ...file.rows.slice(0, HEADER_CANDIDATE_COUNT).map((row, index) => ({
      value: index,
      label: `Line ${row.lineNumber}`,
      description: formatRowSamples(row, index < firstDataRowIndex ? [] : settings.columns),
    })),
  ];
}

export function HeaderRowPicker({ preview, onChange }: HeaderRowPickerProps): ReactElement {
  const [isSheetVisible, setIsSheetVisible] = useState(false);
  const options = listHeaderOptions(preview);
  return (
    <>
      <RowGroup>
        <Row
          label="Header row"
          value={options.find(({ value }) => value === preview.headerRowIndex)?.label}
          hasChevron
          onPress={() => setIsSheetVisible(true)}
        />
      </RowGroup>
      <OptionSheet
        title="Header row"
        options={options}
        value={preview.headerRowIndex}
        isVisible={isSheetVisible}
        onChange={onChange}
        onClose={() => setIsSheetVisible(false)}
      />
    </>
  );
}
