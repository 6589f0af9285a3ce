import type { ReactNode } from 'react';

export function EventStandings(_props: { eventId: string }): ReactNode {
  return null;
}
