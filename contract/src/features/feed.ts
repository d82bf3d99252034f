import { object, string } from 'yup';
import type { EndpointGroup } from '../core/endpoint';
import { createEnumField, createPageSchema } from '../core/fields';
import { askSchema } from './asks';

export const feedTabs = ['nearby', 'everyone', 'circles', 'friends'] as const;
export type FeedTab = (typeof feedTabs)[number];

export const feedEndpoints = {
  listFeed: {
    method: 'GET',
    path: '/feed',
    summary: 'Live asks that the viewer has not voted on: boosted first, then newest',
    access: 'member',
    resource: 'feed',
    input: object({
      tab: createEnumField(feedTabs),
      cursor: string().matches(/^\d{1,16}-[01]-\d{1,15}$/, 'cursor is not valid.'),
    }),
    output: createPageSchema(askSchema),
  },
} satisfies EndpointGroup;
