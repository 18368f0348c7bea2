/** The demo's test logins, as in server/dev/demo/logins.py. */
export const LOGINS = {
  attendee: 'maya.lind@example.org',
  secondAttendee: 'priya.nair@example.org',
  speaker: 'ines.duarte@example.org',
  exhibitor: 'jonas.weber@example.org',
  secondExhibitor: 'elena.rossi@example.org',
  organizer: 'rosa.silva@example.org',
  newAttendee: 'noah.fischer@example.org',
};
