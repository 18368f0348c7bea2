SETTINGS_PATH = "/me/notification-settings"
DEFAULT_SETTINGS = {"reminders": True, "messages": True, "meetingUpdates": True}


def test_every_setting_is_on_by_default(client):
    assert client.get(SETTINGS_PATH).json == DEFAULT_SETTINGS


def test_update_keeps_the_other_settings(client):
    client.patch(SETTINGS_PATH, json={"messages": False})

    response = client.patch(SETTINGS_PATH, json={"meetingUpdates": False})

    assert response.json == {"reminders": True, "messages": False, "meetingUpdates": False}


def test_empty_update_changes_nothing(client):
    assert client.patch(SETTINGS_PATH, json={}).json == DEFAULT_SETTINGS


def test_non_boolean_value_is_refused(client):
    response = client.patch(SETTINGS_PATH, json={"reminders": "no"})

    assert (response.status_code, list(response.json["fields"])) == (422, ["reminders"])
