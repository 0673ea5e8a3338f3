import { useEffect, useState } from 'react';

import { useServiceContext } from '@/contexts/ServicesContext';
import type { ImportPlan } from '@/domain/csv/importPlan';
import { getUserMessage } from '@/domain/errors';
import { type ImportPreview, planImport } from '@/services/csv/importPreview';

export interface ImportPlanState {
  /** While `isPlanning`, the plan of the same table's previous settings, if there is one. */
  plan: ImportPlan | null;
  isPlanning: boolean;
  errorMessage: string | null;
}

interface PlanResult extends Omit<ImportPlanState, 'isPlanning'> {
  preview: ImportPreview;
}

/** Plans the import again after each change to `preview`. The query cache is avoided, since a plan holds the whole file. */
export function useImportPlan(preview: ImportPreview): ImportPlanState {
  const context = useServiceContext();
  const [result, setResult] = useState<PlanResult | null>(null);

  useEffect(() => {
    const controller = new AbortController();
    const storeResult = (plan: ImportPlan | null, errorMessage: string | null): void => {
      if (!controller.signal.aborted) setResult({ preview, plan, errorMessage });
    };
    planImport(context, preview, { signal: controller.signal }).then(
      (plan) => storeResult(plan, null),
      (error: unknown) => storeResult(null, getUserMessage(error, 'The rows couldn’t be checked.')),
    );
    return () => controller.abort();
  }, [context, preview]);

  const isPlanning = result?.preview !== preview;
  return {
    plan: result?.preview.table === preview.table ? result.plan : null,
    isPlanning,
    errorMessage: isPlanning ? null : result.errorMessage,
  };
}
