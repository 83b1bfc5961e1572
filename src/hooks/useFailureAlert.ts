import { useServices } from '../contexts/ServicesContext';

/** Returns a function that reports a failed action, which changed nothing. */
export function useFailureAlert(): (title: string) => void {
  const { alerts } = useServices();
  return title => {
    alerts.showAlert({
      title,
      message:
        'Your log hasn’t changed. Check that your phone has free storage, then try again.',
      dismissLabel: 'OK',
    });
  };
}
