import type { UseQueryResult } from '@tanstack/react-query';
import { useState, type ReactNode } from 'react';

import { EmptyState, type EmptyStateProps } from '@/components/ui/EmptyState';
import { ScreenScroll } from '@/components/ui/Screen';
import { useOnline } from '@/hooks/presence';
import { isWithdrawn, type ApiError } from '@/services/apiError';

import { Loading } from './Loading';
import { NotFound } from './NotFound';
import { StaleNotice } from './StaleNotice';

interface QueryStateProps<Data> {
  query: UseQueryResult<Data>;
  children: (data: Data) => ReactNode;
  /** Shown after a second of waiting; rows by default. */
  skeleton?: ReactNode;
  /** The screen's own words for an error that it expects, such as a 409. */
  explain?: (error: ApiError) => EmptyStateProps | undefined;
  /** Leaves out the offline line, where something inside will show its own. */
  quiet?: boolean;
  /** Another query whose reply the screen shows. The offline line answers for the older of the two. */
  alsoShown?: UseQueryResult;
}

/**
 * Every state of a screen's query. It goes straight inside `Screen`, under the header, and its child
 * returns a `ScreenScroll` or a list.
 */
export function QueryState<Data>({
  query,
  children,
  skeleton,
  explain,
  quiet,
  alsoShown,
}: QueryStateProps<Data>): ReactNode {
  const online = useOnline();
  const error = useShownError(query);
  const { data, isFetching, refetch } = query;
  const retry = { label: 'Retry', onPress: () => void refetch(), busy: isFetching };

  if (data !== undefined && !isWithdrawn(error)) {
    return (
      <>
        {!quiet && <StaleLine shown={alsoShown?.data === undefined ? [query] : [query, alsoShown]} />}
        {children(data)}
      </>
    );
  }

  const explained = error && explain?.(error);
  if (explained) return <Problem {...explained} />;
  // A 400 here can only come from a mangled link.
  if (error?.status === 404 || error?.status === 400) return <NotFound />;
  if (!online) {
    return (
      <Problem
        icon="offline"
        tone="neutral"
        title="Needs a connection"
        message="This will load as soon as you’re back online."
      />
    );
  }
  if (!error) return <Loading>{skeleton}</Loading>;
  if (error.code === 'network') {
    return <Problem icon="offline" tone="neutral" title="Needs a connection" message={error.message} action={retry} />;
  }
  const title = error.code === 'timeout' ? 'This is taking too long' : 'Couldn’t load this';
  return <Problem icon="warning" tone="warning" title={title} message={error.message} action={retry} />;
}

function StaleLine({ shown }: { shown: UseQueryResult[] }): ReactNode {
  const online = useOnline();
  const failed = shown.filter(({ error }) => error);
  if (online && failed.length === 0) return null;
  const retry = {
    label: 'Retry',
    onPress: () => shown.forEach(({ refetch }) => void refetch()),
    busy: failed.some(({ isFetching }) => isFetching),
  };
  return (
    <StaleNotice
      offline={!online || failed.some(({ error }) => error?.code === 'network')}
      updatedAt={Math.min(...shown.map(({ dataUpdatedAt }) => dataUpdatedAt))}
      retry={online ? retry : undefined}
    />
  );
}

/** A query with no data drops its error while it asks again. The failure stays on the screen until there is an answer. */
function useShownError({ error, data, isFetching, errorUpdateCount }: UseQueryResult): ApiError | null {
  const [latest, setLatest] = useState(error);
  if (error && error !== latest) setLatest(error);
  return error ?? (data === undefined && isFetching && errorUpdateCount > 0 ? latest : null);
}

function Problem(props: EmptyStateProps): ReactNode {
  return (
    <ScreenScroll>
      <EmptyState {...props} />
    </ScreenScroll>
  );
}
