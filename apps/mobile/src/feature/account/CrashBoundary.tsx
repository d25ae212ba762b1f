import { Component, type ReactNode } from "react";

import { CrashScreen } from "./CrashScreen";
import { useCrashReports } from "./useCrashReports";

type CatcherProps = { onCrash: (thrown: unknown) => void; children: ReactNode };

// Only a class can catch an error in rendering.
class Catcher extends Component<CatcherProps> {
  state = { hasCrashed: false };

  static getDerivedStateFromError() {
    return { hasCrashed: true };
  }

  componentDidCatch(thrown: unknown): void {
    this.props.onCrash(thrown);
  }

  render(): ReactNode {
    if (!this.state.hasCrashed) return this.props.children;
    return (
      <CrashScreen onRestart={() => this.setState({ hasCrashed: false })} />
    );
  }
}

export function CrashBoundary({ children }: { children: ReactNode }) {
  const report = useCrashReports();
  return <Catcher onCrash={report}>{children}</Catcher>;
}
