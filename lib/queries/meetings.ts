import { useInfiniteQuery, useMutation, useQuery } from '@tanstack/react-query';

import type {
  ListOverlappingMeetingsData,
  MeetingPage,
  MeetingResponse,
} from '@/lib/api/generated';
import {
  cancelMeetingMutation,
  createMeetingMutation,
  getMeetingOptions,
  listClientMeetingsInfiniteOptions,
  listOverlappingMeetingsOptions,
  rescheduleMeetingMutation,
} from '@/lib/api/generated/@tanstack/react-query.gen';

import { PERSISTED } from './meta';
import { cursorPagination } from './pagination';
import type { MutationResult, PagedResult, QueryResult } from './results';

export function useMeeting(meetingId: string): QueryResult<MeetingResponse> {
  return useQuery({ ...getMeetingOptions({ path: { meeting_id: meetingId } }), meta: PERSISTED });
}

export function useClientMeetings(clientId: string): PagedResult<MeetingPage> {
  return useInfiniteQuery({
    ...listClientMeetingsInfiniteOptions({ path: { client_id: clientId } }),
    ...cursorPagination,
    meta: PERSISTED,
  });
}

export function useOverlappingMeetings(
  clientId: string,
  query: ListOverlappingMeetingsData['query'],
): QueryResult<MeetingResponse[]> {
  return useQuery({
    ...listOverlappingMeetingsOptions({ path: { client_id: clientId }, query }),
    gcTime: 0,
  });
}

export function useCreateMeeting(): MutationResult<typeof createMeetingMutation> {
  return useMutation(createMeetingMutation());
}

export function useRescheduleMeeting(): MutationResult<typeof rescheduleMeetingMutation> {
  return useMutation(rescheduleMeetingMutation());
}

export function useCancelMeeting(): MutationResult<typeof cancelMeetingMutation> {
  return useMutation(cancelMeetingMutation());
}
