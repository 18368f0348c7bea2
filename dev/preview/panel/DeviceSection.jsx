import { useState } from 'react';

import { DISTANT_POSITION, getDeviceState } from '../../adapters/deviceState';
import { useServerData } from './devApi';

const PERMISSION_LABELS = {
  camera: 'Camera',
  photos: 'Photos',
  gallery: 'Save to gallery',
  notifications: 'Notifications',
  location: 'Location',
};

export function DeviceSection({ updateDevice }) {
  const event = useServerData('/event');
  const [device, setDevice] = useState(getDeviceState);
  const venue = { latitude: event?.latitude, longitude: event?.longitude };

  function applyChanges(changes) {
    updateDevice(changes);
    setDevice(getDeviceState());
  }

  function setPermission(name, isGranted) {
    const otherNames = device.deniedPermissions.filter(other => other !== name);
    applyChanges({
      deniedPermissions: isGranted ? otherNames : [...otherNames, name],
    });
  }

  return (
    <section>
      <h2>Phone and permissions</h2>
      <div className="grid">
        <Switch
          label="Online"
          isOn={device.isOnline}
          onChange={isOnline => applyChanges({ isOnline })}
        />
        <Switch
          label="At the venue"
          isOn={device.position.latitude === venue.latitude}
          onChange={isAtVenue =>
            applyChanges({ position: isAtVenue ? venue : DISTANT_POSITION })
          }
        />
        {Object.entries(PERMISSION_LABELS).map(([name, label]) => (
          <Switch
            key={name}
            label={label}
            isOn={!device.deniedPermissions.includes(name)}
            onChange={isGranted => setPermission(name, isGranted)}
          />
        ))}
      </div>
    </section>
  );
}

function Switch({ label, isOn, onChange }) {
  return (
    <label>
      <input
        type="checkbox"
        role="switch"
        checked={isOn}
        onChange={event => onChange(event.target.checked)}
      />
      {label}
    </label>
  );
}
