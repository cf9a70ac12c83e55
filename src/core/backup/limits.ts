export const MAX_BACKUP_BYTE_COUNT = 4_000_000_000;

/** The limit of a file whose line layout an editor has changed, which must be parsed in one piece. */
export const MAX_REFORMATTED_BYTE_COUNT = 20_000_000;
