"""The demo's test logins."""

ATTENDEE_EMAIL = "maya.lind@example.org"
SECOND_ATTENDEE_EMAIL = "priya.nair@example.org"
SPEAKER_EMAIL = "ines.duarte@example.org"
EXHIBITOR_EMAIL = "jonas.weber@example.org"
SECOND_EXHIBITOR_EMAIL = "elena.rossi@example.org"
ORGANIZER_EMAIL = "rosa.silva@example.org"
NEW_ATTENDEE_EMAIL = "noah.fischer@example.org"

TEST_LOGINS = {
    "Attendee": ATTENDEE_EMAIL,
    "Attendee 2": SECOND_ATTENDEE_EMAIL,
    "Speaker": SPEAKER_EMAIL,
    "Exhibitor": EXHIBITOR_EMAIL,
    "Exhibitor 2": SECOND_EXHIBITOR_EMAIL,
    "Organizer": ORGANIZER_EMAIL,
    "Not onboarded": NEW_ATTENDEE_EMAIL,
}
