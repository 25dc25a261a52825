import { DetailScreen } from "./DetailScreen";
import { type Loading, Pending } from "../base/Pending";

/** A detail screen whose record is still loading, or could not be loaded. */
export function PendingScreen({ title, query }: { title: string; query: Loading<unknown> }) {
  return (
    <DetailScreen title={title}>
      <Pending query={query} />
    </DetailScreen>
  );
}
