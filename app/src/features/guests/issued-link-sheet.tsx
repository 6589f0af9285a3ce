import { useQuery } from '@tanstack/react-query';
import { useId, type ReactNode } from 'react';
import { TRANSIENT_QUERY } from '../../api/query-client';
import { LinkSheet } from '../../ui/link-sheet';
import { Sheet } from '../../ui/sheet';
import { ErrorState, LoadingState } from '../../ui/states';

interface IssuedLinkSheetProps {
  title: string;
  description: string;
  /** Called each time the sheet opens, because an earlier link may have ended. */
  requestPath(): Promise<string>;
  onClose(): void;
}

/** A `LinkSheet` for a link that the server issues on request. */
export function IssuedLinkSheet({ title, description, requestPath, onClose }: IssuedLinkSheetProps): ReactNode {
  const query = useQuery({ ...TRANSIENT_QUERY, queryKey: ['issuedLink', useId()], queryFn: requestPath });
  if (query.data) return <LinkSheet title={title} description={description} path={query.data} onClose={onClose} />;
  return (
    <Sheet title={title} onClose={onClose}>
      {query.error ? <ErrorState error={query.error} onRetry={query.refetch} /> : <LoadingState />}
    </Sheet>
  );
}
