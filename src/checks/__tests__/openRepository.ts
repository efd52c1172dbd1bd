import { openDatabaseAsync } from "../../../test/app/fakeSqlite";
import { CheckRepository } from "../CheckRepository";
import { createDatabase } from "../Database";

/** Opens the fake device's database and saves `checks` in it. */
export async function openRepository(checks = []) {
  const repository = new CheckRepository(createDatabase(openDatabaseAsync));
  for (const check of checks) await repository.saveCheck(check, { isFreeCheck: false });
  return repository;
}
