import { navigationRef } from '../../../src/navigation/navigationRef';
import { openScreen, pressButton, renderApp } from '../../support/renderApp';
import { createSample } from '../../support/samples';

const liveTalk = createSample('Session', {
  type: 'talk',
  end: '2027-05-14T10:00:00Z',
});
const [speaker] = liveTalk.speakers;

function renderProgramme() {
  return renderApp({ responses: { 'GET /sessions': [liveTalk] } });
}

test('the main action of a live talk opens its questions', async () => {
  await renderProgramme();
  await openScreen('SessionDetail', { sessionId: liveTalk.id });

  await pressButton('Ask a question');

  expect(navigationRef.getCurrentRoute().name).toBe('Questions');
});

test('a speaker’s page opens the conversation with them', async () => {
  await renderProgramme();
  await openScreen('SpeakerProfile', { userId: speaker.id });

  await pressButton('Message');

  expect(navigationRef.getCurrentRoute()).toMatchObject({
    name: 'Conversation',
    params: { userId: speaker.id },
  });
});
