import type { NavigatorScreenParams } from "@react-navigation/native";
import type { NativeStackScreenProps } from "@react-navigation/native-stack";

export type TabRoutes = Record<
  "Instruments" | "Live" | "Campaigns" | "Directory" | "Settings",
  undefined
>;

/** Every detail screen sits above the tabs, so a guard on leaving it cannot be passed by a tab. */
export type StackRoutes = {
  Tabs: NavigatorScreenParams<TabRoutes> | undefined;

  Instrument: { instrumentId: string };
  Parameters: { instrumentId: string };
  Alarms: { instrumentId: string; channelId?: string };
  Lock: { instrumentId: string };
  Firmware: { instrumentId: string };

  Recording: undefined;
  TightnessSetup: undefined;
  EvacuationSetup: undefined;
  ChargeSetup: undefined;

  Campaign: { campaignId: string };
  EditCampaign: { campaignId: string };
  NewCertificate: { campaignId: string };
  Certificate: { certificateId: string; sharesAtOnce?: boolean };

  Customer: { customerId: string };
  Equipment: { equipmentId: string };
  /** Without an id, these three create a record. */
  EditCustomer: { customerId?: string };
  EditOperator: { operatorId?: string };
  EditEquipment: { equipmentId?: string; customerId?: string };

  Company: undefined;
  Altitude: undefined;
  Backup: undefined;
  About: undefined;
};

export type ScreenProps<Name extends keyof StackRoutes> = NativeStackScreenProps<StackRoutes, Name>;
