from uuid import uuid4

import pytest

from roamtab_relay.push.schemas import Notification
from roamtab_relay.push.text import MAX_DIRECTORY_LENGTH, abbreviate_directory, format_notification


def create_notification(computer_name):
    return Notification(
        kind="computer_offline",
        computer_id=uuid4(),
        computer_name=computer_name,
        tab_id=uuid4(),
        directory="~/shop",
    )


@pytest.mark.parametrize(
    ("directory", "home_directory", "expected"),
    [
        ("/home/ada", "/home/ada", "~"),
        ("/home/ada/shop", "/home/ada", "~/shop"),
        ("/home/adam", "/home/ada", "/home/adam"),
        ("C:\\Users\\Ada\\shop", "C:\\Users\\Ada", "~\\shop"),
        ("/srv", None, "/srv"),
    ],
)
def test_the_home_directory_is_abbreviated(directory, home_directory, expected):
    assert abbreviate_directory(directory, home_directory) == expected


def test_a_long_directory_keeps_its_end():
    result = abbreviate_directory("/a" * 1000 + "/shop", None)

    assert (result[0], result[-5:], len(result)) == ("…", "/shop", MAX_DIRECTORY_LENGTH + 1)


@pytest.mark.parametrize(
    ("language", "expected_title"),
    [("en-GB", "Desk is offline"), ("ZH_cn", "Desk 已离线"), ("fr", "Desk is offline")],
)
def test_the_primary_language_selects_the_text(language, expected_title):
    assert format_notification(create_notification("Desk"), language)[0] == expected_title


def test_braces_in_a_name_stay_text():
    title, _ = format_notification(create_notification("{directory}"), "en")

    assert title == "{directory} is offline"
