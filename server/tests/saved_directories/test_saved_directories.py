import asyncio

import pytest
from sqlalchemy import insert

from roamtab_relay.saved_directories.models import SavedDirectory
from roamtab_relay.saved_directories.schemas import MAX_SAVED_DIRECTORY_COUNT
from tests.support.clients import get_refusal, sign_in_computer

ROUTE = "/saved-directories"


def post_directory(phone, **fields):
    return phone.post(ROUTE, json={"label": "Project", "path": "~/project"} | fields)


async def create_directories(phone, labels):
    """Returns their ids by label."""
    return {label: (await post_directory(phone, label=label)).json()["id"] for label in labels}


async def list_labels(phone):
    return "".join(directory["label"] for directory in (await phone.get(ROUTE)).json())


async def fill_account(database, phone, row_count):
    row = {"account_id": phone.account_id, "label": "a", "path": "~"}
    rows = [row | {"sort_order": index} for index in range(row_count)]
    await database.execute(insert(SavedDirectory), rows)
    await database.commit()


async def test_created_directory_is_listed(relay, phone):
    computer = await sign_in_computer(relay, phone)
    fields = {"computerId": computer.computer_id, "label": "API", "path": "~/api", "command": "ls"}
    created = (await post_directory(phone, **fields)).json()
    assert created == fields | {"id": created["id"], "sortOrder": 0}
    assert (await phone.get(ROUTE)).json() == [created]


async def test_new_directory_comes_last_even_after_a_deletion(phone):
    ids = await create_directories(phone, "abc")
    await phone.delete(f"{ROUTE}/{ids['a']}")
    await create_directories(phone, "d")
    assert await list_labels(phone) == "bcd"


async def test_update_replaces_the_fields_and_keeps_the_position(phone):
    created = (await post_directory(phone, command="ls")).json()
    await phone.put(f"{ROUTE}/{created['id']}", json={"label": "New", "path": "/srv"})
    expected = created | {"label": "New", "path": "/srv", "command": None}
    assert (await phone.get(ROUTE)).json() == [expected]


async def test_surrounding_whitespace_is_trimmed(phone):
    response = await post_directory(phone, label=f" {'a' * 40} ", path=" ~/a b\r\n", command="\t")
    created = response.json()
    assert (created["label"], created["path"], created["command"]) == ("a" * 40, "~/a b", None)


@pytest.mark.parametrize("path", ["~", "C:\\Users\\Zoë", "/项目/🚀/", '"/a b"', "/$(id); `id`"])
async def test_path_is_stored_as_typed(phone, path):
    assert (await post_directory(phone, path=path)).json()["path"] == path


@pytest.mark.parametrize(("field", "limit"), [("label", 40), ("path", 1024), ("command", 500)])
async def test_field_is_accepted_up_to_its_limit(phone, field, limit):
    assert (await post_directory(phone, **{field: "文" * limit})).status_code == 201
    refusal = await post_directory(phone, **{field: "文" * (limit + 1)})
    expected = f"Check the {field}. It should have at most {limit} characters."
    assert refusal.json()["message"] == expected


@pytest.mark.parametrize("field", ["label", "path"])
async def test_blank_field_is_refused(phone, field):
    assert get_refusal(await post_directory(phone, **{field: "  "})) == (422, "invalid_request")


@pytest.mark.parametrize("text", ["a\0b", "a\nb", "a\x1bb"])
@pytest.mark.parametrize("field", ["label", "path", "command"])
async def test_control_character_is_refused_with_its_cause(phone, field, text):
    response = await post_directory(phone, **{field: text})
    assert "control characters are not allowed" in response.json()["message"]


async def test_reorder_sets_the_order(phone):
    ids = await create_directories(phone, "abc")
    await phone.put(f"{ROUTE}/order", json={"ids": [ids[label] for label in "cab"]})
    assert await list_labels(phone) == "cab"


async def test_reorder_of_a_subset_leaves_the_others_in_position(phone):
    ids = await create_directories(phone, "abcd")
    await phone.put(f"{ROUTE}/order", json={"ids": [ids["d"], ids["b"]]})
    assert await list_labels(phone) == "adcb"


async def test_reorder_refuses_a_repeated_id(phone):
    ids = await create_directories(phone, "a")
    response = await phone.put(f"{ROUTE}/order", json={"ids": [ids["a"], ids["a"]]})
    assert get_refusal(response) == (422, "invalid_request")


async def test_full_account_can_be_reordered_in_one_request(phone, database):
    await fill_account(database, phone, MAX_SAVED_DIRECTORY_COUNT)
    ids = [directory["id"] for directory in reversed((await phone.get(ROUTE)).json())]
    await phone.put(f"{ROUTE}/order", json={"ids": ids})
    assert [directory["id"] for directory in (await phone.get(ROUTE)).json()] == ids


async def test_count_limit_holds_under_concurrent_requests(phone, database):
    await fill_account(database, phone, MAX_SAVED_DIRECTORY_COUNT - 1)
    responses = await asyncio.gather(post_directory(phone), post_directory(phone))
    expected = [(201, None), (409, "saved_directory_limit_reached")]
    assert sorted(map(get_refusal, responses)) == expected


async def test_removing_a_computer_removes_only_its_directories(relay, phone):
    computer = await sign_in_computer(relay, phone)
    await post_directory(phone, label="a", computerId=computer.computer_id)
    await post_directory(phone, label="b")
    await phone.delete(f"/computers/{computer.computer_id}")
    assert await list_labels(phone) == "b"
