import { createApiError, endpoints } from '@pov/contract';
import { render, screen, userEvent, waitFor } from '@testing-library/react-native';
import { Text } from 'react-native';
import { uncaughtErrors } from '../../app/native/uncaughtErrors';
import { ApiContext } from '../../app/src/api/ApiContext';
import { DeviceContext } from '../../app/src/device/DeviceContext';
import { buildErrorReport } from '../../app/src/features/monitoring/buildErrorReport';
import { CrashBoundary } from '../../app/src/features/monitoring/CrashBoundary';
import { createFakeDevice } from '../fakes/createFakeDevice';

let device, acceptedReports, onlineApi, Content;

beforeEach(() => {
  device = createFakeDevice();
  acceptedReports = [];
  onlineApi = {
    reportAppError: jest.fn(async (report) => {
      acceptedReports.push(endpoints.reportAppError.input.validateSync(report));
    }),
  };
  Content = jest.fn(() => <Text>Feed</Text>);
});

function renderBoundary(api = onlineApi) {
  return render(
    <DeviceContext value={device}>
      <ApiContext value={{ api }}>
        <CrashBoundary>
          <Content />
        </CrashBoundary>
      </ApiContext>
    </DeviceContext>,
  );
}

function renderWithError(error) {
  // React logs each error that a boundary catches.
  const logError = jest.spyOn(console, 'error').mockImplementation(() => {});
  const throwError = () => {
    throw error;
  };
  Content.withImplementation(throwError, renderBoundary);
  logError.mockRestore();
}

test('a render error is reported with its stack and without its message', async () => {
  renderWithError(new RangeError('my own words'));
  await waitFor(() =>
    expect(acceptedReports).toMatchObject([{ name: 'RangeError', origin: 'render' }]),
  );
  expect(acceptedReports[0].frames).not.toEqual([]);
  expect(JSON.stringify(acceptedReports)).not.toContain('my own words');
});

test('"Try again" renders the content again', async () => {
  renderWithError(new Error());
  await userEvent.press(screen.getByRole('button', { name: 'Try again' }));
  expect(await screen.findByText('Feed')).toBeOnTheScreen();
});

test('an uncaught error that could not be sent is reported at the next launch', async () => {
  const offlineApi = { reportAppError: jest.fn().mockRejectedValue(createApiError('unreachable')) };
  const { unmount } = renderBoundary(offlineApi);
  await device.uncaughtErrors.emitError(new TypeError());
  await waitFor(() => expect(offlineApi.reportAppError).toHaveBeenCalled());
  unmount();

  renderBoundary();
  await waitFor(() =>
    expect(acceptedReports).toMatchObject([{ name: 'TypeError', origin: 'uncaught' }]),
  );
});

test('a report is deleted once it is sent', async () => {
  renderBoundary();
  await device.uncaughtErrors.emitError('a thrown string');
  await waitFor(() => expect(acceptedReports).toHaveLength(1));
  await waitFor(() => expect(device.storage.entries.size).toBe(0));
});

test('a Hermes stack loses its install path, and a message that looks like a frame', () => {
  const error = new Error('Bad text:\n    at home (secret:1:2)');
  error.stack = `Error: ${error.message}
    at FeedCard (address at /var/containers/Bundle/Application/0A1B-2C3D/App.app/main.jsbundle:1:204816)
    at map (native)
    at anonymous (address at index.android.bundle:1:77)`;
  expect(buildErrorReport(error, 'uncaught').frames).toEqual([
    'FeedCard (main.jsbundle:1:204816)',
    'anonymous (index.android.bundle:1:77)',
  ]);
});

test("on a phone, React Native's own handler runs after the report is saved", async () => {
  const calls = [];
  const originalHandler = ErrorUtils.getGlobalHandler();
  ErrorUtils.setGlobalHandler((_error, isFatal) => calls.push({ isFatal }));
  uncaughtErrors.addListener(() => Promise.resolve().then(() => void calls.push('saved')));
  ErrorUtils.getGlobalHandler()(new Error(), true);
  ErrorUtils.setGlobalHandler(originalHandler);
  await waitFor(() => expect(calls).toEqual(['saved', { isFatal: true }]));
});
