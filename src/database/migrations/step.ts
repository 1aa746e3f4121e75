import type { Sql } from '../../types';

/** A statement, or code for what SQL cannot say. */
export type MigrationStep = string | ((sql: Sql) => void);
