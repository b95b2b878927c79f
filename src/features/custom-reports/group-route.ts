import { router, useLocalSearchParams } from 'expo-router';
import { z } from 'zod';
import { RelativePeriod } from '@/api/generated';

const groupSchema = z.object({
  key: z.string(),
  title: z.string(),
  period: z.enum(RelativePeriod).nullish(),
  startDate: z.string().nullish(),
  endDate: z.string().nullish(),
});

/** A report's group, with the period in which it was viewed. */
export type RouteGroup = z.infer<typeof groupSchema>;

export function openGroupRecords(reportId: string, group: RouteGroup): void {
  // The router percent-decodes a parameter more than once, which would change a key such as `50%25`.
  const json = JSON.stringify(groupSchema.parse(group)).replaceAll('%', '\\u0025');
  router.push({ pathname: `/reports/${reportId}/records`, params: { group: json } });
}

/** It is undefined for a malformed link. */
export function useRouteGroup(): RouteGroup | undefined {
  const { group = '' } = useLocalSearchParams<{ group?: string }>();
  try {
    return groupSchema.parse(JSON.parse(group));
  } catch {
    return undefined;
  }
}
