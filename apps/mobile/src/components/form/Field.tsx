import type { ReactNode } from "react";
import { View } from "react-native";

import { Text } from "../Text";

type FieldLayoutProps = {
  label: string;
  hint?: string;
  error?: string;
  counter?: string;
  className?: string;
  children: ReactNode;
};

/** A control with its label above, and its hint or error below. */
export function Field({
  label,
  hint,
  error,
  counter,
  className = "",
  children,
}: FieldLayoutProps) {
  return (
    <View className={`gap-1.5 ${className}`}>
      <View className="flex-row items-end justify-between gap-3">
        <Text variant="label" className="shrink">
          {label}
        </Text>
        {counter ? (
          <Text variant="caption" tone="muted">
            {counter}
          </Text>
        ) : null}
      </View>
      {children}
      <FieldError message={error} />
      {hint && !error ? (
        <Text variant="caption" tone="muted">
          {hint}
        </Text>
      ) : null}
    </View>
  );
}

export function FieldError({ message }: { message: string | undefined }) {
  if (!message) return null;
  return (
    <Text role="alert" aria-live="polite" variant="caption" tone="danger">
      {message}
    </Text>
  );
}
