import { act, screen } from '@testing-library/react-native';
import { backend, renderFeature } from '../../../test/support/renderApp';
import { homeRecord } from '../../services/records/homeRecord';
import { refreshRecord } from '../../services/records/recordQueries';

test('greets the customer by preferred name', async () => {
  await renderFeature('home', 'empty', { profile: { name: '李明', preferredName: '李明' } });

  expect(await screen.findByRole('heading', { name: /李明/ })).toBeOnTheScreen();
});

test('states the age of the copy when the gateway is down', async () => {
  const { crn, account } = await renderFeature('home');
  await screen.findByText('Alex');
  await backend.setFault(crn, 'down');

  await act(() => refreshRecord(account, homeRecord));

  expect(
    await screen.findByText(/The agency is not answering\. Showing what it sent at/),
  ).toBeOnTheScreen();
});
