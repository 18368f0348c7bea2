import { act } from '@testing-library/react-native';

import { advanceTime, renderApp } from '../support/renderApp';

test.each(['connect', 'sync:required'])(
  '%s refetches the schedule',
  async eventName => {
    const { requests, socket } = await renderApp();
    requests.length = 0;

    act(() => socket.emit(eventName));
    await advanceTime(10000);

    expect(requests.map(request => request.operation)).toContain(
      'GET /me/schedule',
    );
  },
);
