import { Component, type ReactNode } from "react";
import { ServicesContext, type Services } from "../services/services";
import { EmptyState } from "./EmptyState";
import { ScrollScreen } from "./ScrollScreen";

export interface CrashBoundaryProps {
  /** Shown above the error, to offer a way back. */
  header?: ReactNode;
  children: ReactNode;
  onRetry?(): void;
}

interface CrashBoundaryState {
  hasCrashed: boolean;
}

/** A class, because React has no hook that catches render errors. */
export class CrashBoundary extends Component<CrashBoundaryProps, CrashBoundaryState> {
  static contextType = ServicesContext;
  state: CrashBoundaryState = { hasCrashed: false };

  static getDerivedStateFromError(): CrashBoundaryState {
    return { hasCrashed: true };
  }

  componentDidCatch(error: Error): void {
    (this.context as Services).crashReporter.reportError(error);
  }

  retryRender(): void {
    this.props.onRetry?.();
    this.setState({ hasCrashed: false });
  }

  render(): ReactNode {
    if (!this.state.hasCrashed) return this.props.children;
    return (
      <ScrollScreen header={this.props.header}>
        <EmptyState
          icon="construct"
          tone="danger"
          title="Something went wrong"
          text="Sorry about that. Your listings and trades are safe."
          action={{ label: "Try again", onPress: () => this.retryRender() }}
        />
      </ScrollScreen>
    );
  }
}
