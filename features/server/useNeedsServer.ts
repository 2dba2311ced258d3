import { useServices } from '@/services/ServicesContext';

/** True in an installed app that has not been told its server yet. */
export function useNeedsServer(): boolean {
  const { serverChoice } = useServices();
  return serverChoice !== undefined && !serverChoice.url;
}
