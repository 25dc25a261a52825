/** The parameters that the app can name in the user's language. Any other shows its own label. */
export const PARAMETER_ROLES = ["units", "refrigerant", "samplingInterval", "autoOff"] as const;

/** A value is a number: the index of a choice, 0 or 1 for a switch, or the number itself. */
export type Parameter = {
  id: number;
  label: string;
  role: (typeof PARAMETER_ROLES)[number] | null;
} & (
  | { type: "choice"; choices: string[] }
  | { type: "switch" }
  | { type: "number"; min: number; max: number; decimals: number; unit: string }
);

export interface ParameterSetting {
  parameter: Parameter;
  value: number;
}
