import { requireDefined } from '@golf/core';

export function getServerUrl(): string {
  return requireDefined<string>(process.env.EXPO_PUBLIC_SERVER_URL, 'EXPO_PUBLIC_SERVER_URL').replace(/\/$/, '');
}
