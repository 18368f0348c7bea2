import unicodedata
from contextlib import suppress
from io import BytesIO
from zipfile import ZIP_DEFLATED, ZipFile

import pytest
from hypothesis import given
from hypothesis import strategies as st

from health_summit.imports.files.table import MAX_ROW_COUNT
from health_summit.imports.files.text import decode_text
from health_summit.imports.files.xlsx_file import MAX_EXPANDED_BYTES
from health_summit.imports.models import ImportKind
from health_summit.imports.report import ImportRefusedError, Note, NoteCode
from health_summit.imports.service import read_file
from tests.imports.support import (
    build_workbook,
    get_names_by_email,
    import_participants,
    list_outcomes,
)

CLEAN_LIST = "Name,Email\nIñigo Muñoz,inigo@example.org\nRenée Groß,renee@example.org\n"
CLEAN_ROWS = [line.split(",") for line in CLEAN_LIST.splitlines()]
SAVED_LISTS = {
    "semicolons": CLEAN_LIST.replace(",", ";"),
    "tabs": CLEAN_LIST.replace(",", "\t"),
    "spaces after separators": CLEAN_LIST.replace(",", ", "),
    "separator line": "sep=;\n" + CLEAN_LIST.replace(",", ";"),
    "CRLF": CLEAN_LIST.replace("\n", "\r\n"),
    "CR": CLEAN_LIST.replace("\n", "\r"),
    "byte-order mark": CLEAN_LIST.encode("utf-8-sig"),
    "UTF-16": CLEAN_LIST.encode("utf-16"),
    "Windows-1252": CLEAN_LIST.encode("cp1252"),
    "decomposed accents": unicodedata.normalize("NFD", CLEAN_LIST),
    "header spelling": CLEAN_LIST.replace("Name,Email", " FULL NAME ,E-Mail address"),
    "title rows": "Guests, spring 2027\n\n" + CLEAN_LIST,
    "empty rows": CLEAN_LIST.replace("\n", "\n,\n \n"),
    "NUL": CLEAN_LIST.replace("Groß", "Groß\0"),
    "XLSX": build_workbook(People=CLEAN_ROWS),
    "XLSX with title rows": build_workbook(People=[["Guests"], [], *CLEAN_ROWS]),
    "XLSX on a later sheet": build_workbook(Notes=[["Read me"]], People=CLEAN_ROWS),
}


def get_refusal(content):
    with pytest.raises(ImportRefusedError) as caught:
        import_participants(content)
    return caught.value.body


@pytest.mark.parametrize("content", SAVED_LISTS.values(), ids=SAVED_LISTS)
def test_a_list_reads_alike_however_it_was_saved(content):
    rows = import_participants(content)

    assert list_outcomes(rows) == ["add", "add"]
    assert get_names_by_email() == {
        "inigo@example.org": "Iñigo Muñoz",
        "renee@example.org": "Renée Groß",
    }


@pytest.mark.parametrize(
    ("name", "encoding"),
    [
        ("Łucja Żak", "utf-8"),
        ("李娜", "utf-8"),
        ("Мария Иванова", "utf-8"),
        ("Nguyễn Thị Ánh", "utf-8"),
        ("Iñigo Muñoz", "cp1252"),
        ("Þóra Ævarsdóttir", "cp1252"),
        ("Hélène O’Neil", "cp1252"),
    ],
)
def test_a_file_with_one_row_is_decoded_correctly(name, encoding):
    import_participants(f"Name,Email\n{name},a@example.org".encode(encoding))

    assert get_names_by_email() == {"a@example.org": name}


@pytest.mark.parametrize("encoding", ["utf-8", "cp1252"])
@pytest.mark.parametrize(
    "row", ["Åsa Öberg,u0@example.org,€5 Clinic", "Bo Ek,b@example.org,“Vita™” – “Café®” – «Nº1»"]
)
def test_symbols_do_not_mislead_the_decoder(row, encoding):
    text = f"Name,Email,Company\r\n{row}\r\n"

    assert decode_text(text.encode(encoding)) == text


def test_line_numbers_count_title_rows_and_line_breaks_in_cells():
    rows = import_participants(
        'Guests\n\nName,Email,Bio\nAda,ada@example.org,"One\nTwo"\nBo,bo@example.org,\n'
    )

    assert [row.line for row in rows] == [4, 6]


def test_a_file_without_a_header_keeps_its_first_row():
    content = b"Ada,ada@example.org\nBo,bo@example.org"

    file = read_file(ImportKind.PARTICIPANTS, content, {})

    assert [row.line for row in file.table.rows] == [1, 2]
    assert file.missing_fields == ["email", "name"]


def test_a_row_shifted_by_an_unquoted_comma_is_skipped():
    rows = import_participants("Email,Company,Name\nada@example.org,Vita, Ltd,Ada\n")

    assert list_outcomes(rows) == ["skip more_cells_than_columns"]


def test_unread_sheets_are_named():
    content = build_workbook(Friday=CLEAN_ROWS, Saturday=CLEAN_ROWS, Empty=[])

    file = read_file(ImportKind.PARTICIPANTS, content, {})

    assert file.table.notes == [Note(NoteCode.SHEETS_IGNORED, value="Saturday")]


def test_an_unclosed_quote_is_refused_with_its_line():
    refusal = get_refusal('Name,Email\n"Ada,ada@example.org\nBo,bo@example.org\n')

    assert (refusal["code"], refusal["details"]) == ("import_malformed_csv", {"line": 2})


@pytest.mark.parametrize(
    ("content", "expected_code"),
    [
        (b"", "import_empty"),
        (b"Name,Email\n", "import_empty"),
        (b'{"name": "Ada"}', "import_json_not_supported"),
        (b"\x89PNG\r\n\x1a\n" + bytes(range(256)), "import_unreadable"),
        (build_workbook(People=CLEAN_ROWS)[:-100], "import_unreadable"),
        (b"Name,Email\n" + b"a,b\n" * (MAX_ROW_COUNT + 1), "import_too_many_rows"),
    ],
    ids=["no bytes", "header only", "JSON", "image", "truncated XLSX", "too many rows"],
)
def test_an_unusable_file_is_refused_with_its_cause(content, expected_code):
    assert get_refusal(content)["code"] == expected_code


def test_the_row_limit_excludes_the_header():
    content = b"Name,Email\n" + b"a,b\n" * MAX_ROW_COUNT

    assert len(read_file(ImportKind.PARTICIPANTS, content, {}).table.rows) == MAX_ROW_COUNT


def test_an_overlong_sheet_is_refused_before_it_is_parsed():
    stream = BytesIO()
    with ZipFile(stream, "w") as archive:
        xml_rows = "<row><c><v>1</v></c></row>" * (MAX_ROW_COUNT + 2)
        archive.writestr("xl/worksheets/sheet1.xml", xml_rows)

    assert get_refusal(stream.getvalue())["code"] == "import_too_many_rows"


def test_a_workbook_that_expands_past_the_limit_is_refused():
    stream = BytesIO(build_workbook(People=CLEAN_ROWS))
    with ZipFile(stream, "a", ZIP_DEFLATED, compresslevel=1) as archive:
        archive.writestr("xl/padding.xml", bytes(MAX_EXPANDED_BYTES))

    assert get_refusal(stream.getvalue())["code"] == "import_workbook_too_large"


@given(st.lists(st.lists(st.text(max_size=12), max_size=5), max_size=4))
def test_arbitrary_cells_are_imported_skipped_or_refused(cell_rows):
    lines = [",".join(["ada@example.org", *cells]) for cells in cell_rows]

    with suppress(ImportRefusedError):
        rows = import_participants("\n".join(["Email,Name,Company,Role,Status", *lines]))
        assert all(row.notes for row in rows if row.action == "skip")
