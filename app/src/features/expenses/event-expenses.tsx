import type { ReactNode } from 'react';

export function EventExpenses(_props: { eventId: string }): ReactNode {
  return null;
}
