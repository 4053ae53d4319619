import { useInfiniteQuery, useMutation, useQuery } from '@tanstack/react-query';

import type { ListOverlappingMeetingsData } from '@/lib/api/generated';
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

export function useMeeting(meetingId: string) {
  return useQuery({ ...getMeetingOptions({ path: { meeting_id: meetingId } }), meta: PERSISTED });
}

export function useClientMeetings(clientId: string) {
  return useInfiniteQuery({
    ...listClientMeetingsInfiniteOptions({ path: { client_id: clientId } }),
    ...cursorPagination,
    meta: PERSISTED,
  });
}

export function useOverlappingMeetings(
  clientId: string,
  query: ListOverlappingMeetingsData['query'],
) {
  return useQuery({
    ...listOverlappingMeetingsOptions({ path: { client_id: clientId }, query }),
    gcTime: 0,
  });
}

export function useCreateMeeting() {
  return useMutation(createMeetingMutation());
}

export function useRescheduleMeeting() {
  return useMutation(rescheduleMeetingMutation());
}

export function useCancelMeeting() {
  return useMutation(cancelMeetingMutation());
}
