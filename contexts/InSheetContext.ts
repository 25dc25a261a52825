import { createContext } from "react";

/** A field inside a sheet has to tell the sheet when it opens the keyboard. */
export const InSheetContext = createContext(false);
