import type { PushMessage } from '@bluewren/contract/push';
import type { ReactElement } from 'react';
import { Logo } from '../../../src/components/Logo';
import type { MessageNotification } from '../../../src/device/push';
import './notificationTray.css';

interface NotificationTrayProps {
  notifications: MessageNotification[];
  onTap(message: PushMessage): void;
  onDismiss(messageId: string): void;
}

export function NotificationTray({
  notifications,
  onTap,
  onDismiss,
}: NotificationTrayProps): ReactElement | null {
  if (notifications.length === 0) {
    return null;
  }
  return (
    <section className="notification-tray" aria-label="System notifications">
      {notifications.map(({ title, body, message }) => (
        <div key={message.messageId} className="notification" dir="auto">
          <button className="notification-content" onClick={() => onTap(message)}>
            <Logo size={38} />
            <span>
              <strong>{title}</strong>
              {body}
            </span>
          </button>
          <button
            className="notification-dismiss"
            aria-label="Dismiss notification"
            onClick={() => onDismiss(message.messageId)}
          >
            ×
          </button>
        </div>
      ))}
    </section>
  );
}
