"""The wording of pushed notifications."""

from roamtab_relay.push.schemas import Notification, NotificationKind

# Keeps a notification within the 4 KB that Apple's push service accepts.
MAX_DIRECTORY_LENGTH = 200

TEMPLATES = {
    "en": {
        NotificationKind.WAITING: ("Waiting for you", "{computer} · {directory}"),
        NotificationKind.COMPUTER_OFFLINE: (
            "{computer} is offline",
            "A program was still running in {directory}.",
        ),
    },
    "zh": {
        NotificationKind.WAITING: ("等待你回复", "{computer} · {directory}"),
        NotificationKind.COMPUTER_OFFLINE: ("{computer} 已离线", "{directory} 中仍有程序在运行。"),
    },
}


def abbreviate_directory(directory: str, home_directory: str | None) -> str:
    """Writes the home directory as `~`, and keeps the end of a long path."""
    if home_directory and directory.startswith(home_directory):
        remainder = directory.removeprefix(home_directory)
        if remainder[:1] in ("", "/", "\\"):
            directory = f"~{remainder}"
    if len(directory) > MAX_DIRECTORY_LENGTH:
        return f"…{directory[-MAX_DIRECTORY_LENGTH:]}"
    return directory


def format_notification(notification: Notification, language: str) -> tuple[str, str]:
    """Returns the title and the message. `language` is a tag such as `en` or `zh-Hans-CN`."""
    primary_language = language.lower().replace("_", "-").partition("-")[0]
    title, message = TEMPLATES.get(primary_language, TEMPLATES["en"])[notification.kind]
    values = {"computer": notification.computer_name, "directory": notification.directory}
    return title.format_map(values), message.format_map(values)
