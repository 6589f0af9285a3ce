import type { ReactNode } from 'react';

export function SocialSignInButtons(): ReactNode {
  return null;
}
