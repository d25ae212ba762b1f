export type Option<Value> = {
  value: Value;
  label: string;
  description?: string;
};

/** What every control that picks one of a few options takes. */
export type ChoiceProps<Value> = {
  label: string;
  options: readonly Option<Value>[];
  value: Value | undefined;
  onChange: (value: NoInfer<Value>) => void;
};
