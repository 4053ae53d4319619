import { AppState, type AppStateStatus } from 'react-native';

import { appState } from '@/lib/device/native/appState';

function collectReports(statuses: AppStateStatus[]) {
  const listener = jest.fn();
  appState.subscribe(listener);
  const emitStatus = jest.mocked(AppState.addEventListener).mock.lastCall![1];
  statuses.forEach((status) => emitStatus(status));
  return listener.mock.calls.flat();
}

it('reports leaving and returning once each', () => {
  expect(collectReports(['inactive', 'background', 'inactive', 'active'])).toEqual([false, true]);
});

it('ignores a system overlay such as the Face ID prompt', () => {
  expect(collectReports(['inactive', 'active'])).toEqual([]);
});
