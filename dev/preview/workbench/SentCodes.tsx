import { useQuery } from '@tanstack/react-query';
import { sendLinkToPhone } from '../device/links';
import { fetchSentMessages } from './sentMessages';

const shownCount = 5;

export function SentCodes({ phoneIds }: { phoneIds: string[] }) {
  const { data: messages = [] } = useQuery({
    queryKey: ['messages'],
    queryFn: fetchSentMessages,
    refetchInterval: 1000,
  });
  return (
    <section aria-label="Sent codes">
      <h2>Sent codes</h2>
      {messages.length === 0 && <p>Sign-in codes appear here, in place of a text or an email.</p>}
      <ul className="codes">
        {messages.slice(0, shownCount).map(({ recipient, code, link }) => (
          <li key={recipient + code}>
            <span>{recipient}</span>
            <strong>{code}</strong>
            {link && (
              <div>
                {phoneIds.map((phoneId) => (
                  <button key={phoneId} onClick={() => sendLinkToPhone(phoneId, link)}>
                    Link on phone {phoneId}
                  </button>
                ))}
              </div>
            )}
          </li>
        ))}
      </ul>
    </section>
  );
}
