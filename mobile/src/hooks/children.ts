import { useMutation, useQuery, type UseMutationResult, type UseQueryResult } from '@tanstack/react-query';
import type { ChildrenReply, LinkBody, LinkReply } from '@tracker/core/contract/children';
import { SECOND } from '@tracker/core/rules/time';
import { create } from 'zustand';

import type { ApiError } from '@/services/apiError';
import { api } from '@/services/http';
import { keptOffline, queryClient, queryKeys } from '@/services/queryClient';

import { selectChild, useActiveChildStore, useTogether } from './activeChild';

export type LinkedChild = ChildrenReply['children'][number];

function forgetUnlinked(children: LinkedChild[]): void {
  const linked = new Set<unknown>(children.map((child) => child.id));
  queryClient.removeQueries({
    predicate: ({ queryKey: [scope, id], state }) => {
      const childId = scope === 'child' ? id : (state.data as { childId?: string } | undefined)?.childId;
      return childId !== undefined && !linked.has(childId);
    },
  });
}

export function useChildren(): UseQueryResult<LinkedChild[]> {
  return useQuery({
    queryKey: queryKeys.children,
    queryFn: async ({ signal }) => {
      const { children } = await api.get<ChildrenReply>('/children', { signal });
      forgetUnlinked(children);
      return children;
    },
    staleTime: 5 * SECOND,
    refetchOnWindowFocus: 'always',
    ...keptOffline,
  });
}

export function useChild(childId: string | null | undefined): LinkedChild | undefined {
  return useChildren().data?.find((child) => child.id === childId);
}

/** The child whom the tabs show: the one last picked, or else the first. */
export function useActiveChild(): LinkedChild | undefined {
  const children = useChildren().data;
  const pickedId = useActiveChildStore((state) => state.childId);
  return children?.find((child) => child.id === pickedId) ?? children?.[0];
}

/** Whose work the Homework tab lists. */
export function useHomeworkChildren(): LinkedChild[] {
  const children = useChildren().data ?? [];
  const active = useActiveChild();
  const together = useTogether();
  return children.filter((child) => together || child.id === active?.id);
}

export function useLinkChild(): UseMutationResult<LinkReply, ApiError, LinkBody> {
  return useMutation({
    mutationFn: (body: LinkBody) => api.post<LinkReply>('/children/link', body),
    onSuccess: async ({ child }) => {
      await queryClient.invalidateQueries({ queryKey: queryKeys.children });
      selectChild(child.id);
    },
  });
}

export const useChildPicker = create<{ open: boolean }>(() => ({ open: false }));
export const openChildPicker = (): void => useChildPicker.setState({ open: true });
export const closeChildPicker = (): void => useChildPicker.setState({ open: false });
