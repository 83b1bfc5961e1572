import type {
  AlertRequest,
  AlertService,
} from '../../src/services/alert.service';
import { createObservable, type Observable } from './observable';

export interface OpenAlert {
  request: AlertRequest<string>;
  close(actionId: string | null): void;
}

export interface FakeAlerts extends AlertService {
  requests: AlertRequest<string>[];
  /** `AlertHost` shows the first entry. */
  queue: Observable<OpenAlert[]>;
}

export function createFakeAlerts(): FakeAlerts {
  const requests: AlertRequest<string>[] = [];
  const queue = createObservable<OpenAlert[]>([]);
  return {
    requests,
    queue,
    showAlert(request) {
      requests.push(request);
      return new Promise(resolve => {
        const alert: OpenAlert = {
          request,
          close(actionId) {
            queue.setValue(queue.getValue().filter(other => other !== alert));
            const action = request.actions?.find(({ id }) => id === actionId);
            resolve(action?.id ?? null);
          },
        };
        queue.setValue([...queue.getValue(), alert]);
      });
    },
  };
}
