import type { ReactElement } from 'react';

import { RecordFallback } from '@/components/recordDetail/RecordFallback';
import { RecordEditor } from '@/components/recordEditor/RecordEditor';
import { Header } from '@/components/ui/Header';
import { Screen } from '@/components/ui/Screen';
import { useEditorSource } from '@/hooks/recordEditor/useEditorSource';
import { closeRecordScreens } from '@/navigation/closeRecordScreens';
import type { ScreenProps } from '@/navigation/routes';

export function RecordEditorScreen({ navigation, route }: ScreenProps<'RecordEditor'>): ReactElement {
  const { recordId = null, day } = route.params;
  const { query, formKey, startNewForm } = useEditorSource(recordId);
  const title = recordId === null ? 'New entry' : 'Edit entry';

  if (!query.data) {
    return (
      <Screen header={<Header title={title} leading="close" />}>
        <RecordFallback query={query} />
      </Screen>
    );
  }
  return (
    <RecordEditor
      key={formKey}
      title={title}
      source={query.data}
      day={day}
      onFinish={() => closeRecordScreens(navigation)}
      onRestart={startNewForm}
    />
  );
}
