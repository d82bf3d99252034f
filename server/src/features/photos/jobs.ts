import sql from 'sql-template-tag';
import type { Services } from '../../feature';
import type { Job } from '../../jobs/Job';
import { buildStoreKey } from './buildStoreKey';

export function createPhotoJobs({ database: { system }, ports }: Services): Job[] {
  return [
    {
      name: 'screen_photo',
      group: 'photos',
      // While this fails or is unsure, the photo stays pending, where moderators see it.
      async run({ photoId }: { photoId: string }) {
        const [photo] = await system.queryRows<{ isTeen: boolean }>(sql`
          select is_teen(birth_date, time_zone)
          from photos join users on users.id = photos.owner_id
          where photos.id = ${photoId} and state = 'pending'`);
        const bytes = photo && (await ports.photoStore.getPhoto(buildStoreKey(photoId, 'card')));
        if (!bytes) return;

        try {
          const result = await ports.photoScreen.screenPhoto({ bytes, isTeen: photo.isTeen });
          if (result === 'unsure') return;
          await system.execute(sql`select resolve_photo(${photoId}, ${result}, 'screening')`);
        } finally {
          await system.execute(sql`select refer_photo_to_moderators(${photoId})`);
        }
      },
    },
  ];
}
