/** A tinted ground with the ink that is readable on it. */
export const softTones = {
  brand: { fill: "bg-brand-soft", ink: "brand" },
  attention: { fill: "bg-attention-soft", ink: "attention" },
  success: { fill: "bg-success-soft", ink: "success" },
  danger: { fill: "bg-danger-soft", ink: "danger" },
  muted: { fill: "bg-sunken", ink: "muted" },
} as const;

export type SoftTone = keyof typeof softTones;
