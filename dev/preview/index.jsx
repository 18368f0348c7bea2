/** The preview page: the app in a phone frame, beside the panel that controls it. */

import { QueryClient, QueryClientProvider } from '@tanstack/react-query';
import { useRef } from 'react';
import { createRoot } from 'react-dom/client';

import { BadgeSection } from './panel/BadgeSection';
import { ClockSection } from './panel/ClockSection';
import { DeviceSection } from './panel/DeviceSection';
import { LoginSection } from './panel/LoginSection';

function PreviewPage() {
  const frameRef = useRef(null);
  const getAppWindow = () => frameRef.current.contentWindow;
  const restartApp = () => getAppWindow().location.reload();

  return (
    <>
      <div className="phone">
        <iframe
          ref={frameRef}
          title="Health Summit"
          src={`./app.html${location.search}`}
        />
      </div>
      <aside>
        <header>
          <h1>Health Summit</h1>
          <p>The app with stand-ins for the phone, on the real server.</p>
        </header>
        <LoginSection restartApp={restartApp} />
        <DeviceSection
          updateDevice={changes =>
            getAppWindow().preview.updateDeviceState(changes)
          }
        />
        <BadgeSection
          scanCode={text => getAppWindow().preview.scanCode(text)}
        />
        <ClockSection restartApp={restartApp} />
      </aside>
    </>
  );
}

createRoot(document.getElementById('root')).render(
  <QueryClientProvider client={new QueryClient()}>
    <PreviewPage />
  </QueryClientProvider>,
);
