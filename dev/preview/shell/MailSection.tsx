import axios from 'axios';
import { useEffect, useState, type ReactElement } from 'react';
import type { ReceivedMail } from '../../mailSink';

const POLL_INTERVAL_MS = 3000;
const MAX_SHOWN_MESSAGES = 5;

function MailItem({ mail }: { mail: ReceivedMail }): ReactElement {
  return (
    <details>
      <summary>
        {mail.subject}
        <small>
          To {mail.to.join(', ')} at {new Date(mail.receivedAt).toLocaleTimeString()}
        </small>
      </summary>
      <p style={{ marginTop: 8, whiteSpace: 'pre-wrap' }}>{mail.text}</p>
    </details>
  );
}

export function MailSection(): ReactElement {
  const [messages, setMessages] = useState<ReceivedMail[] | null>([]);
  useEffect(() => {
    const fetchMessages = (): Promise<void> =>
      axios.get<{ items: ReceivedMail[] }>('/control/mail').then(
        ({ data }) => setMessages(data.items.slice(-MAX_SHOWN_MESSAGES).reverse()),
        () => setMessages(null),
      );
    void fetchMessages();
    const timer = setInterval(fetchMessages, POLL_INTERVAL_MS);
    return () => clearInterval(timer);
  }, []);
  return (
    <section>
      <h2>Mail sink</h2>
      {messages === null && <p>The mail sink is not answering.</p>}
      {messages?.length === 0 && <p>No mail yet. Setting up a phone sends a notice.</p>}
      {messages?.map((mail) => (
        <MailItem key={`${mail.receivedAt} ${mail.to}`} mail={mail} />
      ))}
    </section>
  );
}
