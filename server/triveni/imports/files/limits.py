"""The limits of one file. `workbook_process` imports this module, so it imports nothing."""

MAX_ROW_COUNT = 50_000
MAX_COLUMN_COUNT = 200
# The header is searched for among this many non-empty rows.
HEADER_SEARCH_ROW_COUNT = 30
# Reading a sheet stops here, which is enough to show that it exceeds `MAX_ROW_COUNT`.
MAX_READ_ROW_COUNT = MAX_ROW_COUNT + HEADER_SEARCH_ROW_COUNT + 1
# These two count all sheets together.
MAX_CELL_COUNT = 2_500_000
MAX_CHARACTER_COUNT = 30_000_000

MAX_UNCOMPRESSED_BYTES = 150 * 1024 * 1024
PARSER_MEMORY_BYTES = 450 * 1024 * 1024
PARSER_TIMEOUT_SECONDS = 20
