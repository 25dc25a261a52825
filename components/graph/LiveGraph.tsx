import { useFormat } from "@/contexts/FormatContext";
import { useServices } from "@/contexts/ServicesContext";
import { useEverySecond } from "@/hooks/useEverySecond";
import { useSeriesChoice } from "@/hooks/useSeriesChoice";
import { useVisibleStore } from "@/hooks/useVisibleStore";
import { liveGraph } from "@/services/live/liveGraph";

import { Graph } from "./Graph";
import { SeriesTags } from "./SeriesTags";

/** Redraws once a second, however fast readings come: Android repaints a whole bitmap each time. */
export function LiveGraph() {
  const { live, clock } = useServices();
  const format = useFormat();
  const series = useVisibleStore(live.store, (state) => state.series);
  const { keys, toggle } = useSeriesChoice(series);
  const now = useEverySecond(clock.now);

  return (
    <>
      <SeriesTags series={series} keys={keys} toggle={toggle} />
      <Graph data={liveGraph(format, live, { keys, now, setBackMs: clock.setBackMs() })} />
    </>
  );
}
