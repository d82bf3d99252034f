import sql from 'sql-template-tag';
import type { Services } from '../../feature';
import type { Job } from '../../jobs/Job';

export function createAskJobs({ database: { system } }: Services): Job[] {
  return [
    {
      name: 'close_expired_asks',
      schedule: '* * * * *',
      run: () => system.execute(sql`select close_expired_asks()`),
    },
    {
      name: 'settle_votes',
      run: ({ askId, lastVoterId }: { askId: string; lastVoterId: string }) =>
        system.execute(sql`select settle_votes(${askId}, ${lastVoterId})`),
    },
  ];
}
