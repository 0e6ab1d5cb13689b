import { createContext, use } from 'react';
import type { PushService } from './features/alerts/push-service';

/** The collaborators that an entry point hands to `registerApp`. */
export interface AppServices {
  pushService: PushService;
}

export const ServicesContext = createContext<AppServices | null>(null);

export function useServices(): AppServices {
  const services = use(ServicesContext);
  if (!services) throw new Error('useServices must be called inside ServicesContext');
  return services;
}
