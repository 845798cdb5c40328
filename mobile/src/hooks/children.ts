import { useQuery, type UseMutationResult, type UseQueryResult } from '@tanstack/react-query';
import type { ChildrenReply, LinkBody, LinkReply } from '@tracker/core/contract/children';
import { HOUR } from '@tracker/core/rules/time';
import { create } from 'zustand';

import { isPassing, type ApiError } from '@/services/apiError';
import { api } from '@/services/http';
import { keptOffline, queryClient, queryKeys } from '@/services/queryClient';

import { useAction } from './action';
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
    // The parent's poll says when they have changed.
    staleTime: HOUR,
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

const knownChildren = (): LinkedChild[] | undefined => queryClient.getQueryData(queryKeys.children);

/** If a reply is lost, the link may have been made and the code spent, so the list of children has the last word. */
async function linkChild(body: LinkBody): Promise<LinkReply> {
  const before = knownChildren()?.map(({ id }) => id);
  return api.post<LinkReply>('/children/link', body).catch(async (error: ApiError) => {
    if (!isPassing(error) && error.status !== 409) throw error;
    await queryClient.invalidateQueries({ queryKey: queryKeys.children });
    const child = before && knownChildren()?.find(({ id }) => !before.includes(id));
    if (!child || error.code === 'already_linked') throw error;
    return { child };
  });
}

export function useLinkChild(): UseMutationResult<LinkReply, ApiError, LinkBody> {
  return useAction({
    mutationFn: linkChild,
    onSuccess: async ({ child }) => {
      await queryClient.invalidateQueries({ queryKey: queryKeys.children });
      selectChild(child.id);
    },
  });
}

export const useChildPicker = create<{ open: boolean }>(() => ({ open: false }));
export const openChildPicker = (): void => useChildPicker.setState({ open: true });
export const closeChildPicker = (): void => useChildPicker.setState({ open: false });
