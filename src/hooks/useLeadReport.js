import { useMutation, useQuery, useQueryClient } from '@tanstack/react-query';
import { useState } from 'react';

import { useAdapters } from '../contexts/AdaptersContext';
import { getNow } from '../services/clock';
import * as reportsApi from '../services/reportsApi';
import { useCurrentUser } from './useAccount';
import { useEventTime } from './useEvent';
import { LEAD_REPORT_KEY, useLeads } from './useLeads';

const EXPORT_REUSE_MS = 60000;

export function useLeadReport() {
  const { exhibitorId } = useCurrentUser();
  return useQuery({
    queryKey: [LEAD_REPORT_KEY, exhibitorId],
    queryFn: reportsApi.fetchLeadReport,
    // Stand views change without an event.
    refetchOnMount: 'always',
  });
}

/**
 * Returns a mutation that shares the leads as "csv" or "pdf", with its current
 * `step`: "building" on the server, then "writing" on the phone.
 */
export function useLeadExport() {
  const { files, pdf, share } = useAdapters();
  const queryClient = useQueryClient();
  const eventTime = useEventTime();
  const { dataUpdatedAt } = useLeads({ refetchOnMount: false });
  const [step, setStep] = useState('building');
  // One export holds both formats, and serves until a lead changes.
  const queryKey = ['leadExport', dataUpdatedAt];

  async function shareExport(fileType) {
    setStep('building');
    const { id } = await queryClient.fetchQuery({
      queryKey,
      queryFn: reportsApi.startLeadExport,
      staleTime: EXPORT_REUSE_MS,
      networkMode: 'always',
    });
    const isCsv = fileType === 'csv';
    const format = isCsv ? 'csv' : 'html';
    const content = await reportsApi.waitForLeadExport(id, format);

    setStep('writing');
    const timestamp = eventTime.format(getNow(), 'YYYY-MM-DD-HHmm');
    const fileName = `leads-${timestamp}.${fileType}`;
    const uri = isCsv
      ? await files.writeText(fileName, content)
      : await pdf.createFromHtml({ html: content, fileName });
    const mimeType = isCsv ? 'text/csv' : 'application/pdf';
    await share.shareFile({ uri, mimeType, title: fileName });
  }

  const mutation = useMutation({
    mutationFn: shareExport,
    onError: () => queryClient.removeQueries({ queryKey }),
  });
  return { ...mutation, step };
}
