import { useState } from 'react';
import { BirthDateStep } from './BirthDateStep';
import { ProfileStep } from './ProfileStep';

export function SignUpFlow() {
  const [birthDate, setBirthDate] = useState<string | null>(null);
  if (!birthDate) return <BirthDateStep onConfirm={setBirthDate} />;
  return <ProfileStep birthDate={birthDate} onBack={() => setBirthDate(null)} />;
}
