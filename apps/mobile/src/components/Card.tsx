import type { ReactNode } from "react";
import { Pressable, View } from "react-native";

const variants = {
  plain: "rounded-card border border-line bg-surface p-4",
  flush: "overflow-hidden rounded-card border border-line bg-surface",
  soft: "rounded-card bg-brand-soft p-4",
  deep: "rounded-hero bg-deep p-5",
};

type CardProps = {
  variant?: keyof typeof variants;
  onPress?: () => void;
  className?: string;
  children: ReactNode;
};

export function Card({
  variant = "plain",
  onPress,
  className = "",
  children,
}: CardProps) {
  const look = `${variants[variant]} ${className}`;
  if (!onPress) return <View className={look}>{children}</View>;

  return (
    <Pressable
      role="button"
      onPress={() => onPress()}
      className={`active:opacity-70 ${look}`}
    >
      {children}
    </Pressable>
  );
}
