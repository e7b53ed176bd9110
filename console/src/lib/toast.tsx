import { notifications } from '@mantine/notifications';
import { CircleAlert, CircleCheck } from 'lucide-react';

const PROBLEM_MS = 12_000;

/** Says in passing that something was done. */
export function toastDone(message: string): void {
  notifications.show({
    message,
    role: 'status',
    color: 'var(--accent)',
    icon: <CircleCheck size={18} />,
  });
}

export function toastProblem(message: string): void {
  notifications.show({
    id: message,
    message,
    autoClose: PROBLEM_MS,
    color: 'var(--danger)',
    icon: <CircleAlert size={18} />,
  });
}
