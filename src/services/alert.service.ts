export interface AlertAction<ActionId extends string> {
  id: ActionId;
  label: string;
  isDestructive?: boolean;
}

export interface AlertRequest<ActionId extends string> {
  title: string;
  message?: string;
  /** At most two, since Android shows three buttons. The last is the primary action. */
  actions?: AlertAction<ActionId>[];
  dismissLabel: string;
}

export interface AlertService {
  /** Resolves to the `id` of the chosen action, or to null if the alert is dismissed. */
  showAlert<ActionId extends string>(
    request: AlertRequest<ActionId>,
  ): Promise<ActionId | null>;
}
