import { screen, waitFor } from '@testing-library/react-native';
import { createReportTarget } from '../support/reportTargets';
import { fillField, pressButton, pressButtons } from './support/actions';
import { setUpApp } from './support/setUpApp';

const { world, launchApp } = setUpApp();

const listReports = ({ id }) =>
  world.query('select reason_code, note from reports where target_id = $1', [id]);

async function reportAskFromFeed() {
  const target = await createReportTarget(world, 'ask');
  await launchApp({ user: target.viewer });
  await pressButton('More options');
  await pressButton('Report ask');
  await pressButton('Compares or rates people');
  await screen.findByText('Thanks for telling us');
  return target;
}

test("two taps in an ask's menu report it and take it out of the feed", async () => {
  const target = await reportAskFromFeed();
  await pressButton('Done');
  await waitFor(() => expect(screen.queryByText(target.text)).not.toBeOnTheScreen());
  expect(await listReports(target)).toEqual([{ reason_code: 'comparesPeople', note: null }]);
});

test.each(['Send note', 'Close'])('a typed note is saved by "%s"', async (buttonName) => {
  const target = await reportAskFromFeed();
  await fillField('Add a note (optional)', 'They are my classmates');
  await pressButton(buttonName);
  await screen.findByText('Your note was added to the report.');
  expect(await listReports(target)).toMatchObject([{ note: 'They are my classmates' }]);
});

test('a profile is reported from its menu', async () => {
  const target = await createReportTarget(world, 'user');
  await launchApp({ user: target.viewer, linkPath: `/users/${target.author.username}` });

  await pressButtons('More options', 'Report profile', 'Wrong age');

  await screen.findByText('Thanks for telling us');
  expect(await listReports(target)).toEqual([{ reason_code: 'wrongAge', note: null }]);
});

test('the asker reports a reason and then blocks its author', async () => {
  const { askId, author, viewer, text } = await createReportTarget(world, 'vote');
  await launchApp({ user: viewer, linkPath: `/asks/${askId}` });
  await pressButton(`Options for ${author.displayName}'s reason`);
  await pressButton('Report reason');
  await pressButton("About someone's body");
  await pressButton(`Block ${author.displayName}`);
  await pressButton('Block');

  await screen.findByText(/^Blocked/);
  await waitFor(() => expect(screen.queryByText(text)).not.toBeOnTheScreen());
  expect(
    await world.query('select blocked_id from blocks where blocker_id = $1', [viewer.id]),
  ).toEqual([{ blocked_id: author.id }]);
});
