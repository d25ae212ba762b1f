import { Component, type ReactNode } from "react";

import { useDevice } from "../../device/DeviceContext";
import { CrashScreen } from "./CrashScreen";
import { useCrashReports } from "./useCrashReports";

type CatcherProps = { onCrash: (error: Error) => void; children: ReactNode };

// Only a class can catch an error in rendering.
class Catcher extends Component<CatcherProps> {
  state = { hasCrashed: false };

  static getDerivedStateFromError() {
    return { hasCrashed: true };
  }

  componentDidCatch(error: Error): void {
    this.props.onCrash(error);
  }

  render(): ReactNode {
    if (!this.state.hasCrashed) return this.props.children;
    return (
      <CrashScreen onRestart={() => this.setState({ hasCrashed: false })} />
    );
  }
}

export function CrashBoundary({ children }: { children: ReactNode }) {
  const { crashReports } = useDevice();
  useCrashReports();
  return <Catcher onCrash={crashReports.record}>{children}</Catcher>;
}
