// The short form of `npm run bench -- faults`. Each scenario throws where a guarantee is broken.
import { sum } from 'es-toolkit';
import { expect, test } from 'vitest';
import {
  interruptDatabase,
  killBeforeAnnouncement,
  killDuringSettlement,
} from '../../../bench/faults/crashScenarios';
import { waitForJobs } from '../../../bench/faults/databaseFaults';
import { breakAllPorts } from '../../../bench/faults/portScenarios';
import { runUnderVotingLoad } from '../../../bench/faults/runUnderVotingLoad';
import { runWriteMix } from '../../../bench/faults/writeMix/runWriteMix';
import { setUpCluster } from './setUpCluster';

const cluster = await setUpCluster();
const loadOptions = { voterCountPerServer: 4 };

test('a random mix of writes on two servers gets no 5xx and keeps every invariant', async () => {
  const serverUrls = cluster.servers.map(({ url }) => url);
  const acceptedCounts = await runWriteMix(cluster.database, {
    serverUrls,
    seed: 1,
    stepCount: 400,
  });
  expect(sum([...acceptedCounts.values()])).toBeGreaterThan(50);
});

test('voters and watchers recover from a kill between a commit and its announcement', async () => {
  await runUnderVotingLoad(cluster, loadOptions, () => killBeforeAnnouncement(cluster));
});

test('voters, watchers and job runners recover from cut database connections', async () => {
  await runUnderVotingLoad(cluster, loadOptions, () => interruptDatabase(cluster, 0));
  await waitForJobs(cluster.database);
});

test('votes are counted and asks close while every port fails', async () => {
  await runUnderVotingLoad(cluster, loadOptions, (load) => breakAllPorts(cluster, load, 'fail'));
});

test('a settlement whose servers are killed midway pays and notifies every voter once', async () => {
  await killDuringSettlement(cluster, 500);
});
