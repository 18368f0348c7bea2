import { devClient } from './devApi';

const PRESET_TIMES = {
  Before: '2027-05-11T18:00+02:00',
  'Day 1, 10:42': '2027-05-14T10:42+02:00',
  'Day 1, 11:19': '2027-05-14T11:19:45+02:00',
  'Day 2, 14:05': '2027-05-15T14:05+02:00',
  After: '2027-05-16T10:00+02:00',
};

export function ClockSection({ restartApp }) {
  return (
    <section>
      <h2>Server clock</h2>
      <div className="row">
        {Object.entries(PRESET_TIMES).map(([label, time]) => (
          <button
            key={label}
            onClick={() =>
              devClient.post('/dev/clock', { time }).then(restartApp)
            }
          >
            {label}
          </button>
        ))}
      </div>
    </section>
  );
}
