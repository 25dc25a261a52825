import { DefaultTheme, NavigationContainer } from "@react-navigation/native";
import { createNativeStackNavigator } from "@react-navigation/native-stack";

import { usePalette } from "@/contexts/PaletteContext";

import type { StackRoutes } from "./routes";
import { TabNavigator } from "./TabNavigator";
import { CampaignScreen } from "../campaigns/CampaignScreen";
import { CertificateScreen } from "../campaigns/CertificateScreen";
import { EditCampaignScreen } from "../campaigns/EditCampaignScreen";
import { NewCertificateScreen } from "../campaigns/NewCertificateScreen";
import { CustomerScreen } from "../directory/CustomerScreen";
import { EditCustomerScreen } from "../directory/EditCustomerScreen";
import { EditEquipmentScreen } from "../directory/EditEquipmentScreen";
import { EditOperatorScreen } from "../directory/EditOperatorScreen";
import { EquipmentScreen } from "../directory/EquipmentScreen";
import { AlarmsScreen } from "../instruments/AlarmsScreen";
import { FirmwareScreen } from "../instruments/FirmwareScreen";
import { InstrumentScreen } from "../instruments/InstrumentScreen";
import { LockScreen } from "../instruments/LockScreen";
import { ParametersScreen } from "../instruments/ParametersScreen";
import { ChargeSetupScreen } from "../live/ChargeSetupScreen";
import { EvacuationSetupScreen } from "../live/EvacuationSetupScreen";
import { RecordingScreen } from "../live/RecordingScreen";
import { TightnessSetupScreen } from "../live/TightnessSetupScreen";
import { AboutScreen } from "../settings/AboutScreen";
import { AltitudeScreen } from "../settings/AltitudeScreen";
import { BackupScreen } from "../settings/BackupScreen";
import { CompanyScreen } from "../settings/CompanyScreen";

const Stack = createNativeStackNavigator<StackRoutes>();

type RootStack = typeof Stack;

/** Gives `useNavigation` these routes everywhere. */
declare module "@react-navigation/native" {
  interface RootNavigator extends RootStack {}
}

/** Swiping back starts only at the screen's edge, or it would take every drag on a graph. */
const SCREEN_OPTIONS = { headerShown: false, fullScreenGestureEnabled: false };

export function RootNavigator() {
  const { isDark, page } = usePalette();
  const theme = {
    ...DefaultTheme,
    dark: isDark,
    colors: { ...DefaultTheme.colors, background: page },
  };

  return (
    <NavigationContainer theme={theme}>
      <Stack.Navigator screenOptions={SCREEN_OPTIONS}>
        <Stack.Screen name="Tabs" component={TabNavigator} />

        <Stack.Screen name="Instrument" component={InstrumentScreen} />
        <Stack.Screen name="Parameters" component={ParametersScreen} />
        <Stack.Screen name="Alarms" component={AlarmsScreen} />
        <Stack.Screen name="Lock" component={LockScreen} />
        <Stack.Screen name="Firmware" component={FirmwareScreen} />

        <Stack.Screen name="Recording" component={RecordingScreen} />
        <Stack.Screen name="TightnessSetup" component={TightnessSetupScreen} />
        <Stack.Screen name="EvacuationSetup" component={EvacuationSetupScreen} />
        <Stack.Screen name="ChargeSetup" component={ChargeSetupScreen} />

        <Stack.Screen name="Campaign" component={CampaignScreen} />
        <Stack.Screen name="EditCampaign" component={EditCampaignScreen} />
        <Stack.Screen name="NewCertificate" component={NewCertificateScreen} />
        <Stack.Screen name="Certificate" component={CertificateScreen} />

        <Stack.Screen name="Customer" component={CustomerScreen} />
        <Stack.Screen name="Equipment" component={EquipmentScreen} />
        <Stack.Screen name="EditCustomer" component={EditCustomerScreen} />
        <Stack.Screen name="EditOperator" component={EditOperatorScreen} />
        <Stack.Screen name="EditEquipment" component={EditEquipmentScreen} />

        <Stack.Screen name="Company" component={CompanyScreen} />
        <Stack.Screen name="Altitude" component={AltitudeScreen} />
        <Stack.Screen name="Backup" component={BackupScreen} />
        <Stack.Screen name="About" component={AboutScreen} />
      </Stack.Navigator>
    </NavigationContainer>
  );
}
