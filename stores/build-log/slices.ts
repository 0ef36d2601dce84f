import type { Reducer } from '@reduxjs/toolkit';
import type { Log } from '@/services/build-log/log';
import { logSaved, rocketDeleted } from '../events';

/** A plain reducer, since Immer would go through every entry of a long log on each edit. */
const byRocket =
  <Row>(rowsOf: (log: Log) => readonly Row[]): Reducer<Record<string, Row[]>> =>
  (table = {}, action) => {
    if (!logSaved.match(action) && !rocketDeleted.match(action)) return table;
    const { rocketId } = action.payload;
    const rows = logSaved.match(action) ? rowsOf(action.payload.log) : [];
    if (rows.length > 0) return rows === table[rocketId] ? table : { ...table, [rocketId]: rows as Row[] };
    const { [rocketId]: emptied, ...others } = table;
    return emptied ? others : table;
  };

export const logReducer = byRocket(({ entries }) => entries);
export const draftsReducer = byRocket(({ drafts }) => drafts);
