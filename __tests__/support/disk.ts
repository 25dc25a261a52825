/** A disk that can be told to refuse statements. Hand `prepare` to `startPhone`. */
export function unreliableDisk() {
  let refused = null;
  let mostRows = 0;

  return {
    fillUp: (statements = /^\s*insert/i) => (refused = statements),
    freeUp: () => (refused = null),
    /** The largest result that any one query has returned. */
    mostRows: () => mostRows,

    prepare({ ports: { sqlite } }) {
      const { openMain } = sqlite;
      sqlite.openMain = async () => {
        const connection = await openMain();
        async function execute(sql, parameters) {
          if (refused?.test(sql)) throw new Error("database or disk is full");
          const rows = await connection.execute(sql, parameters);
          mostRows = Math.max(mostRows, rows.length);
          return rows;
        }
        return { ...connection, execute };
      };
    },
  };
}
