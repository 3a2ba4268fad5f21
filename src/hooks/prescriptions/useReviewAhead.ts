import { skipToken, useQuery } from '@tanstack/react-query';
import { useState } from 'react';
import { getTimeline, listComparisons, openWaitingRequest } from '../../interfaces/contract/insights';
import { reviewPrescription } from '../../interfaces/contract/prescriptions';
import { notFound } from '../../models/common/errors';
import type { Review } from '../../models/prescriptions/views';
import { queryClient, queryKeyOf } from '../core/queryClient';
import { readAfterPaint } from '../core/useApiQuery';
import { usePageVisible } from '../core/usePageVisible';

async function fetchReview(id: string, signal: AbortSignal): Promise<Review> {
  const { waiting } = await readAfterPaint(openWaitingRequest, { params: { id } }, signal);
  if (!waiting) throw notFound('Waiting request');
  const patient_id = waiting.review.summary.patient.id;
  queryClient.setQueryData(queryKeyOf(listComparisons, { query: { patient_id } }), {
    items: waiting.comparisons,
  });
  queryClient.setQueryData(queryKeyOf(getTimeline, { params: { id: patient_id } }), waiting.timeline);
  return waiting.review;
}

/**
 * A link or a notification does not say whether its request waits for the viewer. While that is `unknown`,
 * this asks for the review in case it does. It fills the review's own query, so a colleague's change
 * meanwhile is not missed. True while the answer is on its way.
 */
export function useReviewAhead(id: string, unknown: boolean): boolean {
  const [asking, setAsking] = useState(unknown);
  const { isLoading } = useQuery({
    queryKey: queryKeyOf(reviewPrescription, asking ? { params: { id } } : { skipped: true }),
    queryFn: asking ? ({ signal }) => fetchReview(id, signal) : skipToken,
    enabled: usePageVisible(),
    gcTime: 0,
  });
  if (asking && !unknown && !isLoading) setAsking(false);
  return isLoading;
}
