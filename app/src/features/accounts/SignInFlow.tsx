import { useState } from 'react';
import { useSignInLink } from '../../navigation/PendingLink';
import type { SignInLink } from '../../navigation/parseLink';
import { CodeStep } from './CodeStep';
import { ContactStep } from './ContactStep';

export function SignInFlow() {
  const [contact, setContact] = useState('');
  const [isCodeSent, setIsCodeSent] = useState(false);
  const [dismissedLink, setDismissedLink] = useState<SignInLink | null>(null);
  const link = useSignInLink();

  // A link only fills the form in: someone else's link must not sign this phone in unnoticed.
  if (link && link !== dismissedLink) {
    return (
      <CodeStep
        key={link.code}
        contact={link.contact}
        initialCode={link.code}
        onBack={() => setDismissedLink(link)}
      />
    );
  }
  if (isCodeSent) return <CodeStep contact={contact} onBack={() => setIsCodeSent(false)} />;
  return (
    <ContactStep
      contact={contact}
      onChangeContact={setContact}
      onCodeSent={() => setIsCodeSent(true)}
    />
  );
}
