/** The real SQLite, in a process that can die between any two statements. */
export function mortalSqlite(sqlite) {
  let connection;
  let statementsLeft = Infinity;
  let isCountingDown = false;
  let cutOffAt = null;

  function execute(sql, parameters) {
    isCountingDown ||= statementsLeft < Infinity && /insert into "?samples/i.test(sql);
    if (isCountingDown) statementsLeft -= 1;
    if (statementsLeft >= 0) return connection.execute(sql, parameters);
    cutOffAt = sql;
    return new Promise(() => {});
  }

  return {
    ...sqlite,
    async openMain() {
      connection = await sqlite.openMain();
      return { ...connection, execute };
    },
    /** Counted from the next slot's first statement, where dying can do the most harm. */
    dieAfter: (statements) => void (statementsLeft = statements),
    isDying: () => statementsLeft < Infinity,
    isDead: () => cutOffAt !== null,
    diedInTransaction: () => cutOffAt !== null && cutOffAt !== "BEGIN",
    /** As the system would. SQLite discards an open transaction. */
    closeFile: () => connection.close(),
  };
}
