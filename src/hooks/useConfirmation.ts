import { useServices } from '../contexts/ServicesContext';

interface ConfirmationRequest {
  title: string;
  message: string;
  confirmLabel: string;
  dismissLabel?: string;
}

/** Returns a function that resolves to true if the user confirms a destructive action. */
export function useConfirmation(): (
  request: ConfirmationRequest,
) => Promise<boolean> {
  const { alerts } = useServices();
  return async ({ title, message, confirmLabel, dismissLabel = 'Cancel' }) => {
    const actionId = await alerts.showAlert({
      title,
      message,
      actions: [{ id: 'confirm', label: confirmLabel, isDestructive: true }],
      dismissLabel,
    });
    return actionId === 'confirm';
  };
}
