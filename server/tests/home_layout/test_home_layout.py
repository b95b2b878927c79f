from tests.support.member import read_field_errors, read_json

CARDS = [{"key": "today", "isVisible": True}, {"key": "pipeline", "isVisible": False}]


def put_layout(member, cards):
    return member.request("PUT", "home-layout", json={"cards": cards})


def test_saving_replaces_the_layout(admin):
    read_json(put_layout(admin, CARDS))
    read_json(put_layout(admin, CARDS[::-1]))

    assert admin.get_json("home-layout") == {"cards": CARDS[::-1]}


def test_each_member_has_their_own_layout(server, admin):
    read_json(put_layout(admin, CARDS))

    assert server.add_member(admin, "agent").get_json("home-layout") == {"cards": []}


def test_duplicate_card_is_refused(admin):
    assert read_field_errors(put_layout(admin, CARDS * 2)) == {"cards": "duplicate"}
