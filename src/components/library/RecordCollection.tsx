import { memo, type ReactElement } from 'react';

import { RecordList, type RecordRenderer } from '@/components/records/RecordList';
import { PreloadedRecordsContext } from '@/contexts/PreloadedRecordsContext';
import type { LoadedRecords } from '@/hooks/library/useLibraryView';
import type { RecordSelection } from '@/hooks/library/useRecordSelection';

import { GroupedRecordList } from './GroupedRecordList';
import { LibraryRow } from './LibraryRow';
import { RecordGrid } from './RecordGrid';

interface RecordCollectionProps {
  view: 'list' | 'imageList';
  records: LoadedRecords;
  selection: RecordSelection;
}

function RecordLayout({
  view,
  records: { query, keys, groups },
  selection,
}: RecordCollectionProps): ReactElement {
  const scrollResetKey = JSON.stringify(query);
  const renderRecord: RecordRenderer = (record) => (
    <LibraryRow record={record} sortFieldId={query.sortFieldId} selection={selection} />
  );

  if (view === 'imageList')
    return <RecordGrid keys={keys} selection={selection} scrollResetKey={scrollResetKey} />;
  if (groups)
    return <GroupedRecordList groups={groups} renderRecord={renderRecord} scrollResetKey={scrollResetKey} />;
  return <RecordList keys={keys} renderRecord={renderRecord} scrollResetKey={scrollResetKey} />;
}

/** The list or the image list. It is memoized, so typing a search renders no row until the results change. */
export const RecordCollection = memo(function RecordCollection(props: RecordCollectionProps): ReactElement {
  return (
    <PreloadedRecordsContext value={props.records.firstRecords}>
      <RecordLayout {...props} />
    </PreloadedRecordsContext>
  );
});
