import type { Nights } from '@/services/nights';
import { USUAL_NIGHTS } from '@/services/statistics/usual';

import { useServices } from '../useServices';
import { useQueryInView } from './useQueryInView';

export type ReportPage = NonNullable<Awaited<ReturnType<typeof readPage>>>;

async function readPage(nights: Nights, id: string) {
  const report = await nights.report(id);
  if (!report) return null;
  const [earlier, neighbours, canRejoin] = await Promise.all([
    nights.before(report.night, USUAL_NIGHTS.most),
    nights.neighboursOf(report.night),
    nights.canRejoin(report.night),
  ]);
  return { report, earlier, neighbours, canRejoin };
}

/** A night among the others, read in one go so that nothing on the screen moves as it arrives. */
export function useReportQuery(id: string) {
  const { nights } = useServices();
  return useQueryInView({ queryKey: ['report', id], queryFn: () => readPage(nights, id) });
}
