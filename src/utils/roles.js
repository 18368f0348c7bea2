export const ROLES = ['attendee', 'speaker', 'exhibitor', 'organizer'];
