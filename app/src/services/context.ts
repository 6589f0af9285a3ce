import { requireDefined } from '@golf/core';
import { createContext, useContext } from 'react';
import type { Services } from './services';

export const ServicesContext = createContext<Services | null>(null);

export function useServices(): Services {
  return requireDefined(useContext(ServicesContext), 'ServicesContext');
}
