import type { Href } from 'expo-router';

export function getAlertHref(unitId: string, eventId: string): Href {
  return { pathname: '/alert/[eventId]', params: { eventId, unitId } };
}
