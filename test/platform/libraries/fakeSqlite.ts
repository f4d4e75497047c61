import initSqlJs, { type Database, type Statement } from 'sql.js';

const sqlite = initSqlJs();

class NativeStatement {
  statement!: Statement;

  async runAsync(_: unknown, primitives: object, blobs: object) {
    this.statement.bind(Object.assign([], primitives, blobs));
    return { firstRowValues: this.nextRow() ?? [] };
  }

  async getAllAsync() {
    const rows = [];
    for (let row = this.nextRow(); row; row = this.nextRow()) rows.push(row);
    return rows;
  }

  getColumnNamesAsync = async () => this.statement.getColumnNames();
  finalizeAsync = async () => this.statement.free();

  /** A blob crosses as a bare ArrayBuffer. */
  private nextRow() {
    if (!this.statement.step()) return null;
    return this.statement.get().map((value) => (ArrayBuffer.isView(value) ? value.buffer : value));
  }
}

class NativeDatabase {
  private database!: Database;

  async initAsync() {
    this.database = new (await sqlite).Database();
  }

  async prepareAsync(native: NativeStatement, sql: string) {
    native.statement = this.database.prepare(sql);
  }

  closeAsync = async () => this.database.close();
}

/** expo-sqlite's native module, over real SQLite in memory. */
export const fakeSqlite = {
  NativeDatabase,
  NativeStatement,
  defaultDatabaseDirectory: '/app/Documents/SQLite',
  ensureDatabasePathExistsAsync: async () => {},
};
