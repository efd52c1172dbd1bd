import initSqlJs from "sql.js";

import { createSqlJsConnection } from "../../dev/node/createSqlJsConnection";
import { fakeDeviceState } from "./fakeDeviceState";
import { FakeDeviceError, runOperation } from "./operations";

const CONNECTION_PRAGMAS = ["foreign_keys", "secure_delete", "max_page_count"];

let sqlJs;

beforeAll(async () => {
  sqlJs = await initSqlJs();
});

/** sql.js reopens the connection to export the file, which resets its settings. */
function exportFile(database) {
  const statements = CONNECTION_PRAGMAS.map(
    (name) => `PRAGMA ${name} = ${database.exec(`PRAGMA ${name}`)[0].values[0][0]};`,
  );
  const bytes = database.export();
  database.exec(statements.join(""));
  return bytes;
}

function loadDatabase() {
  return new sqlJs.Database(Uint8Array.from(fakeDeviceState.storage.database));
}

/** Replaces expo-sqlite's function with real SQLite on the fake device's database file. */
export async function openDatabaseAsync() {
  const { storage } = fakeDeviceState;
  const database = loadDatabase();
  const connection = createSqlJsConnection(database);
  let isInTransaction = false;

  function runStatement(methodName, sql, parameters) {
    return runOperation(sql.trim(), () =>
      connection[methodName](sql, parameters).catch((error) => {
        throw new FakeDeviceError(error.message);
      }),
    );
  }

  async function runWrite(methodName, sql, parameters) {
    if (["BEGIN", "COMMIT", "ROLLBACK"].includes(sql)) isInTransaction = sql === "BEGIN";
    await runStatement(methodName, sql, parameters);
    if (!isInTransaction && !sql.startsWith("PRAGMA")) storage.database = exportFile(database);
  }

  return {
    ...connection,
    execAsync: (sql) => runWrite("execAsync", sql),
    runAsync: (sql, parameters) => runWrite("runAsync", sql, parameters),
    getAllAsync: (sql, parameters) => runStatement("getAllAsync", sql, parameters),
  };
}

/** Reads the committed file without the app's code. */
export function selectStoredRows(sql) {
  return createSqlJsConnection(loadDatabase()).getAllAsync(sql, []);
}
