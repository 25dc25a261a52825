import { BottomSheetModalProvider } from "@gorhom/bottom-sheet";
import { QueryClient, QueryClientProvider } from "@tanstack/react-query";
import { useEffect, useState } from "react";
import { ErrorBoundary } from "react-error-boundary";

import { Snackbar } from "@/components/base/Snackbar";
import { ServicesContext } from "@/contexts/ServicesContext";
import { RECORDS_KEY } from "@/hooks/useRecords";
import type { Services } from "@/services/services";

import { RootNavigator } from "./navigation/RootNavigator";
import { RecoveryScreen } from "./RecoveryScreen";

/** Everything is local: no query waits for a network, and none is kept once its screen has gone. */
function createQueryClient(): QueryClient {
  const queries = {
    networkMode: "always",
    retry: false,
    gcTime: 0,
    refetchOnWindowFocus: false,
  } as const;
  return new QueryClient({ defaultOptions: { queries } });
}

export function RunningApp({ services }: { services: Services }) {
  const [queryClient] = useState(createQueryClient);

  useEffect(() => {
    const reloadRecords = () => void queryClient.invalidateQueries({ queryKey: [RECORDS_KEY] });
    return services.database.onChange(reloadRecords);
  }, [services, queryClient]);

  return (
    <ServicesContext value={services}>
      <QueryClientProvider client={queryClient}>
        <ErrorBoundary FallbackComponent={RecoveryScreen}>
          <BottomSheetModalProvider>
            <RootNavigator />
          </BottomSheetModalProvider>
          <Snackbar />
        </ErrorBoundary>
      </QueryClientProvider>
    </ServicesContext>
  );
}
