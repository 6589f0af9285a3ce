import type { Services } from '../services';

export interface AppEnv {
  Variables: {
    services: Services;
  };
}
